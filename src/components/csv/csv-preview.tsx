import { EntryRow } from '@/components/shared/entry-list/entry-row';
import { PagedRows } from '@/components/shared/paged-rows';
import { useDateFormatter } from '@/components/shared/use-services';
import type { CsvContents } from '@/domain/csv/import-csv';
import {
  countEntries,
  findDateSpan,
  formatEntryCounts,
  type EntryTables,
} from '@/domain/logbook/entries';
import { formatCount } from '@/domain/shared/text';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { RowGroup } from '@/ui/row-group';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { useAnnouncement } from '@/ui/use-announcement';

const SAMPLES_PER_KIND = 2;

export function CsvPreview({
  contents,
  newEntries,
}: Readonly<{ contents: CsvContents; newEntries: EntryTables }>) {
  const formatter = useDateFormatter();
  const { entries, skippedLines, unusedColumns, remarks } = contents;
  const span = findDateSpan(newEntries);
  const emptyTitle =
    countEntries(entries) === 0
      ? 'No entries found in this file'
      : 'Nothing new to add';
  const title = span ? `Adds ${formatEntryCounts(newEntries)}` : emptyTitle;
  const knownCount = countEntries(entries) - countEntries(newEntries);
  const summaryLines = [
    span && formatter.formatDateRange(span),
    `${formatCount(knownCount, 'entry', 'entries')} already in your logbook`,
    `${formatCount(skippedLines.length, 'line')} skipped`,
  ];
  const samples = [
    ...newEntries.shots.slice(-SAMPLES_PER_KIND),
    ...newEntries.weights.slice(-SAMPLES_PER_KIND),
    ...newEntries.checkIns.slice(-SAMPLES_PER_KIND),
  ];
  useAnnouncement(title);

  return (
    <>
      <Notice title={title} message={summaryLines.filter(Boolean).join('\n')} />
      {samples.length > 0 && (
        <Section title="A sample">
          <RowGroup>
            {samples.map((entry) => (
              <EntryRow key={entry.id} entry={entry} showsDate />
            ))}
          </RowGroup>
        </Section>
      )}
      {remarks.length > 0 && (
        <Section title="How it was read">
          {remarks.map((remark) => (
            <Text key={remark} variant="caption" color="softText">
              {remark}
            </Text>
          ))}
        </Section>
      )}
      {unusedColumns.length > 0 && (
        <Section title="Columns left out" detail={unusedColumns.join(', ')} />
      )}
      {skippedLines.length > 0 && (
        <Section title="Skipped lines">
          <PagedRows
            items={skippedLines}
            renderRow={({ lineNumber, reason }) => (
              <ListRow
                key={lineNumber}
                title={`Line ${lineNumber}`}
                detail={reason}
              />
            )}
          />
        </Section>
      )}
    </>
  );
}
