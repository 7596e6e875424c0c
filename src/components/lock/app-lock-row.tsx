import { useActions } from '@/components/shared/use-actions';
import { useSetting } from '@/state/views/logbook-views';
import { useRuntime } from '@/state/views/use-runtime';
import { SwitchRow } from '@/ui/switch-row';
import { showToast } from '@/ui/toast';

export function AppLockRow() {
  const { appLock } = useRuntime();
  const { reportWriteFailure } = useActions();
  const isOn = useSetting('appLock');

  async function setEnabled(shouldEnable: boolean): Promise<void> {
    const result = await appLock
      .setEnabled(shouldEnable)
      .catch(reportWriteFailure);
    if (shouldEnable && result === 'no-passcode')
      showToast('Set a passcode on your phone first. App lock uses it.');
  }

  return (
    <SwitchRow
      icon="lock"
      title="App lock"
      detail="Uses your phone’s own unlock"
      isOn={isOn}
      onChange={setEnabled}
    />
  );
}
