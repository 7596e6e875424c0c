import { OverdueNotice } from '@/components/schedule/overdue-notice';
import {
  ReminderFailedNotice,
  RemindersOffNotice,
} from '@/components/schedule/reminder-notices';
import { LowSupplyNotice } from '@/components/supplies/low-supply-notice';
import { ExportDueNotice } from '@/components/transfer/export-due-notice';
import type { HomeNotice } from '@/domain/home/home-notices';
import { useHomeNotices } from '@/state/views/use-home-notices';

function renderNotice(notice: HomeNotice) {
  switch (notice.kind) {
    case 'overdue':
      return <OverdueNotice key={notice.kind} />;
    case 'reminders-off':
      return (
        <RemindersOffNotice key={notice.kind} canRequest={notice.canRequest} />
      );
    case 'reminder-failed':
      return <ReminderFailedNotice key={notice.kind} />;
    case 'supply-low':
      return <LowSupplyNotice key={notice.kind} dosesLeft={notice.dosesLeft} />;
    case 'export-due':
      return <ExportDueNotice key={notice.kind} />;
  }
}

function getPriority({ kind }: HomeNotice) {
  return kind === 'export-due' ? 'low' : 'high';
}

export function HomeNoticeList({
  priority,
}: Readonly<{ priority: 'high' | 'low' }>) {
  return useHomeNotices()
    .filter((notice) => getPriority(notice) === priority)
    .map(renderNotice);
}
