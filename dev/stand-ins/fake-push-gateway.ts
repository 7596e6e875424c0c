import { addWeeks } from 'date-fns/addWeeks';

import type { Clock } from '@/domain/ports/device';
import type {
  NotificationPermission,
  PushGateway,
  Reminder,
} from '@/domain/ports/push-gateway';

import type { StateFactory } from './state-factory';

type PushState = {
  permission: NotificationPermission;
  /** What the user answers when the prompt is shown. */
  promptAnswer: NotificationPermission;
  isFailing: boolean;
  scheduledCount: number;
  scheduled: (Reminder & { id: string })[];
};

/** Gives every notification a new id, so a missed cancel shows up as a second reminder. */
export function createFakePushGateway(createState: StateFactory, clock: Clock) {
  const state = createState<PushState>('push', {
    permission: 'requestable',
    promptAnswer: 'granted',
    isFailing: false,
    scheduledCount: 0,
    scheduled: [],
  });
  let tapListener: (() => void) | null = null;
  let hasQueuedTap = false;

  /** `at` is the next firing. A one-off that has fired is no longer pending. */
  function listPending() {
    return state.getState().scheduled.flatMap((reminder) => {
      let { at } = reminder;
      while (reminder.repeatsWeekly && at <= clock.now())
        at = addWeeks(at, 1).getTime();
      return at > clock.now() ? [{ ...reminder, at }] : [];
    });
  }

  function tapReminder(): void {
    hasQueuedTap = tapListener === null;
    tapListener?.();
  }

  const gateway: PushGateway = {
    getPermission: async () => state.getState().permission,
    async requestPermission() {
      const { permission, promptAnswer } = state.getState();
      if (permission === 'requestable')
        state.setState({ permission: promptAnswer });
      return state.getState().permission;
    },
    async schedule(reminder) {
      const { isFailing, scheduled, scheduledCount } = state.getState();
      if (isFailing)
        throw new Error('ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE: simulated');
      const id = `reminder-${scheduledCount}`;
      state.setState({
        scheduled: [...scheduled, { ...reminder, id }],
        scheduledCount: scheduledCount + 1,
      });
      return id;
    },
    cancel: async (id) =>
      state.setState(({ scheduled }) => ({
        scheduled: scheduled.filter((reminder) => reminder.id !== id),
      })),
    listPendingIds: async () => state.getState().scheduled.map(({ id }) => id),
    async dismissDelivered() {
      hasQueuedTap = false;
    },
    subscribeToTaps(listener) {
      tapListener = listener;
      if (hasQueuedTap) tapReminder();
      return () => {
        tapListener = null;
      };
    },
  };

  return { ...gateway, state, listPending, tapReminder };
}
