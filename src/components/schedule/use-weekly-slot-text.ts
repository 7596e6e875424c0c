import { useDateFormatter } from '@/components/shared/use-services';
import { WEEKDAY_NAMES } from '@/domain/time/weekday';
import { useSetting } from '@/state/views/logbook-views';

/** "Mondays at 09:00". */
export function useWeeklySlotText(): string {
  const { formatTime } = useDateFormatter();
  return `${WEEKDAY_NAMES[useSetting('shotWeekday')]}s at ${formatTime(useSetting('shotTime'))}`;
}
