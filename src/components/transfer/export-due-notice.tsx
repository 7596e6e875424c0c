import { router } from 'expo-router';

import { useActions } from '@/components/shared/use-actions';
import { addLocalDays } from '@/domain/time/local-date';
import {
  EXPORT_DUE_DAYS,
  EXPORT_SNOOZE_DAYS,
} from '@/domain/transfer/export-due';
import { updateSettings } from '@/state/actions/settings-actions';
import { useToday } from '@/state/views/logbook-views';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';

export function ExportDueNotice() {
  const { runWithoutUndo } = useActions();
  const snoozeNotice = updateSettings({
    exportNoticeSnoozedUntil: addLocalDays(useToday(), EXPORT_SNOOZE_DAYS),
  });
  return (
    <Notice
      icon="archive"
      title="Only on this phone"
      message={`Over ${EXPORT_DUE_DAYS} days of entries are in no transfer file, and phone backups do not hold them.`}
    >
      <Button
        label="Make a copy"
        variant="plain"
        isCompact
        onPress={() => router.navigate('/export')}
      />
      <Button
        label="Later"
        variant="plain"
        isCompact
        onPress={() => runWithoutUndo(snoozeNotice)}
      />
    </Notice>
  );
}
