import {
  closeScreen,
  returnToHome,
} from '@/components/navigation/close-screen';
import { useRequestNotifications } from '@/components/schedule/use-request-notifications';
import { useActions } from '@/components/shared/use-actions';
import type { TransferContents } from '@/domain/transfer/payload';
import { useAppState, useRuntime } from '@/state/views/use-runtime';
import { showToast } from '@/ui/toast';

import { RestoreFlow } from './restore-flow';

export function RestoreScreen() {
  const { writer, healthSync } = useRuntime();
  const { reportWriteFailure } = useActions();
  const currentLogbook = useAppState((state) => state.logbook);
  const requestNotifications = useRequestNotifications();

  async function restoreLogbook({
    logbook,
    hadHealthSync,
  }: TransferContents): Promise<void> {
    await writer.replaceLogbook(logbook);
    showToast('Logbook restored');
    await requestNotifications();
    returnToHome();
    await healthSync.setEnabled(hadHealthSync).catch(reportWriteFailure);
  }

  return (
    <RestoreFlow
      currentLogbook={currentLogbook}
      onConfirm={restoreLogbook}
      onBack={closeScreen}
    />
  );
}
