import { router } from 'expo-router';

import { useDateFormatter } from '@/components/shared/use-services';
import {
  describeEntry,
  getRecordedTime,
  isCheckIn,
  isShot,
  type Entry,
} from '@/domain/logbook/entries';
import { useSetting, useToday } from '@/state/views/logbook-views';
import type { IconName } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';

export function openEntryForm(entry: Entry): void {
  if (isCheckIn(entry))
    router.navigate({
      pathname: '/check-in',
      params: { date: entry.localDate },
    });
  else
    router.navigate({
      pathname: isShot(entry) ? '/shots/[id]' : '/weights/[id]',
      params: { id: entry.id },
    });
}

function getEntryIcon(entry: Entry): IconName {
  if (isShot(entry)) return 'target';
  return isCheckIn(entry) ? 'sun' : 'activity';
}

type EntryRowProps = Readonly<{
  entry: Entry;
  showsDate?: boolean;
  onPress?: () => void;
}>;

export function EntryRow({ entry, showsDate, onPress }: EntryRowProps) {
  const formatter = useDateFormatter();
  const today = useToday();
  const { title, detail } = describeEntry(entry, useSetting('weightUnit'));
  const dateText = showsDate
    ? formatter.formatRelativeDay(entry.localDate, today)
    : '';
  const timeText = isCheckIn(entry)
    ? ''
    : formatter.formatTime(getRecordedTime(entry));
  const when = [dateText, timeText].filter(Boolean).join(', ');
  return (
    <ListRow
      icon={getEntryIcon(entry)}
      title={title}
      detail={[when, detail, entry.note].filter(Boolean).join(' · ')}
      tag={
        'source' in entry && entry.source === 'health' ? 'Health' : undefined
      }
      onPress={onPress}
    />
  );
}
