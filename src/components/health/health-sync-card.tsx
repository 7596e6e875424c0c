import { useActions } from '@/components/shared/use-actions';
import { useSingleFlight } from '@/components/shared/use-single-flight';
import type { HealthStore } from '@/domain/ports/health-store';
import type { HealthStatus } from '@/state/app-store';
import { useSetting } from '@/state/views/logbook-views';
import { useAppState, useRuntime } from '@/state/views/use-runtime';
import { Button } from '@/ui/button';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/row-group';
import { SwitchRow } from '@/ui/switch-row';
import { useAnnouncement } from '@/ui/use-announcement';

const PERMISSION_LOCATIONS: Readonly<Record<HealthStore['name'], string>> = {
  'Apple Health': 'Settings › Privacy & Security › Health › Sennight',
  'Health Connect': 'Health Connect › App permissions › Sennight',
};

function describeProblem(status: HealthStatus, storeName: HealthStore['name']) {
  const location = PERMISSION_LOCATIONS[storeName];
  switch (status) {
    case 'unavailable':
      return {
        title: `${storeName} is not available`,
        detail:
          'It is missing from this phone or needs an update. You can still add weights by hand.',
      };
    case 'denied':
      return {
        title: 'Access is not allowed',
        detail: `Allow it in ${location}. You can still add weights by hand.`,
      };
    case 'empty':
      return {
        title: 'No weights found',
        detail: `If you expected some, check ${location}.`,
      };
    case 'failed':
      return {
        title: 'The last sync did not finish',
        detail: 'Nothing was lost.',
      };
    default:
      return null;
  }
}

/** The health switch, with the explanatory row when nothing can be read. */
export function HealthSyncCard() {
  const { services, healthSync } = useRuntime();
  const { reportWriteFailure } = useActions();
  const isOn = useSetting('healthSync');
  const status = useAppState((state) => state.healthStatus);
  const problem = describeProblem(status, services.health.name);
  useAnnouncement(problem?.title);

  const setEnabled = useSingleFlight((shouldEnable: boolean) =>
    healthSync.setEnabled(shouldEnable).catch(reportWriteFailure),
  );

  return (
    <RowGroup>
      <SwitchRow
        icon="heart"
        title={services.health.name}
        detail="Read weight and steps"
        isOn={isOn}
        onChange={setEnabled}
      />
      {problem && (
        <ListRow
          icon="info"
          {...problem}
          action={
            status === 'failed' && (
              <Button
                label="Try again"
                variant="tinted"
                isCompact
                onPress={() => setEnabled(true)}
              />
            )
          }
        />
      )}
    </RowGroup>
  );
}
