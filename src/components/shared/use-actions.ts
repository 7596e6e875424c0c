import type { Action } from '@/state/actions/action';
import { useRuntime } from '@/state/views/use-runtime';
import { showToast } from '@/ui/toast';

import { useSingleFlight } from './use-single-flight';

export const WRITE_FAILED_MESSAGE =
  'That could not be saved. Check that your phone has free space, then try again.';

/** Runs actions with the feedback that every save and delete gets: a toast with Undo. */
export function useActions() {
  const { writer, services, trackEvent } = useRuntime();

  function reportWriteFailure(): void {
    trackEvent({ name: 'operation_failed', operation: 'write' });
    showToast(WRITE_FAILED_MESSAGE);
  }

  /** `undoActions` are in the order of the actions they undo. */
  function showUndoToast(
    message: string,
    undoActions: readonly Action[],
    durationMs?: number,
  ): void {
    async function undoAll(): Promise<void> {
      for (const action of undoActions.toReversed())
        await writer.dispatch(action);
      showToast('Undone');
    }
    services.haptics.playSuccess();
    showToast(
      message,
      () => void undoAll().catch(reportWriteFailure),
      durationMs,
    );
  }

  async function saveWithUndo(
    action: Action,
    message: string,
    undoDurationMs?: number,
  ): Promise<void> {
    showUndoToast(message, [await writer.dispatch(action)], undoDurationMs);
  }

  return {
    showUndoToast,
    reportWriteFailure,
    /** For a form, which shows a failure itself: rejects when the write fails. */
    saveWithUndo,
    /** For a one-tap control: a failure becomes a toast, and a double tap writes once. */
    runWithUndo: useSingleFlight((action: Action, message: string) =>
      saveWithUndo(action, message).catch(reportWriteFailure),
    ),
    /** For a control that shows its own state, such as a switch. */
    runWithoutUndo: (action: Action): void =>
      void writer.dispatch(action).catch(reportWriteFailure),
  };
}
