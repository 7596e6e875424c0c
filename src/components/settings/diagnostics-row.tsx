import { useActions } from '@/components/shared/use-actions';
import { setTelemetryEnabled } from '@/state/actions/settings-actions';
import { useSetting } from '@/state/views/logbook-views';
import { SwitchRow } from '@/ui/switch-row';

export function DiagnosticsRow() {
  const { runWithoutUndo } = useActions();
  const isOn = useSetting('telemetryId') !== null;
  return (
    <SwitchRow
      icon="tool"
      title="Share diagnostics"
      detail="Anonymous, and never an entry"
      isOn={isOn}
      onChange={(isEnabled) => runWithoutUndo(setTelemetryEnabled(isEnabled))}
    />
  );
}
