import { OverdueNotice } from '@/components/schedule/overdue-notice';
import {
  ReminderFailedNotice,
  RemindersOffNotice,
} from '@/components/schedule/reminder-notices';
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
  }
}

export function HomeNoticeList() {
  return useHomeNotices().map(renderNotice);
}
