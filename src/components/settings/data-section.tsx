import { router } from 'expo-router';

import { ExportCsvRow } from '@/components/csv/export-csv-row';
import { useDateFormatter } from '@/components/shared/use-services';
import { toLocalDate } from '@/domain/time/local-date';
import { useSetting } from '@/state/views/logbook-views';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/row-group';
import { Section } from '@/ui/section';

export function DataSection() {
  const { formatDate } = useDateFormatter();
  const lastExportAt = useSetting('lastExportAt');
  return (
    <Section title="Your data">
      <RowGroup>
        <ListRow
          icon="archive"
          title={
            lastExportAt === null
              ? 'Never exported'
              : `Last export ${formatDate(toLocalDate(lastExportAt))}`
          }
          detail="Phone backups do not hold your logbook. Without a transfer file, a lost phone is a lost log."
        />
        <ListRow
          icon="upload"
          title="Export transfer file"

          onPress={() => router.navigate('/export')}
        />
        <ListRow
          icon="download"
          title="Import transfer file"
          detail="Replaces this logbook"
          onPress={() => router.navigate('/restore')}
        />
        <ExportCsvRow />
        <ListRow
          icon="file-plus"
          title="Import CSV"
          detail="Adds history from another app"
          onPress={() => router.navigate('/import-csv')}
        />
      </RowGroup>
    </Section>
  );
}
