import { HealthSyncCard } from '@/components/health/health-sync-card';
import { closeScreen } from '@/components/navigation/close-screen';
import { useActions } from '@/components/shared/use-actions';
import { WEIGHT_UNIT_LABELS, WEIGHT_UNITS } from '@/domain/weight/weight-units';
import { updateSettings } from '@/state/actions/settings-actions';
import { useSetting } from '@/state/views/logbook-views';
import { ChoiceRow } from '@/ui/choice-row';
import { RowGroup } from '@/ui/row-group';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';

export function WeightSettingsScreen() {
  const { runWithoutUndo } = useActions();
  const currentUnit = useSetting('weightUnit');
  return (
    <Screen title="Units and health" onBack={closeScreen}>
      <Section
        title="Weight unit"
        detail="Changes how weights are shown, not what is stored."
      >
        <RowGroup>
          {WEIGHT_UNITS.map((weightUnit) => (
            <ChoiceRow
              key={weightUnit}
              role="radio"
              title={WEIGHT_UNIT_LABELS[weightUnit]}
              isChecked={weightUnit === currentUnit}
              onPress={() => runWithoutUndo(updateSettings({ weightUnit }))}
            />
          ))}
        </RowGroup>
      </Section>
      <Section
        title="Health store"
        detail="Sennight reads it each time you open the app, and never writes to it. Switching off keeps the weights already read."
      >
        <HealthSyncCard />
      </Section>
    </Screen>
  );
}
