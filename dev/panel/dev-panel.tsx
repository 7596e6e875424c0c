import { useStore } from 'zustand';

import { DAY_MS, HOUR_MS } from '@/domain/time/local-date';
import { toLocalDateTime } from '@/domain/time/wall-clock';

import type { DevControls } from '../dev-controls';
import {
  PanelButton,
  PanelOutput,
  PanelSection,
  StateSelect,
} from './panel-controls';
import { WidgetPreview } from './widget-preview';
import { PRO_STATES, STORE_BEHAVIORS } from '../stand-ins/fake-billing';

const CLOCK_STEPS = { '+1 h': HOUR_MS, '+1 d': DAY_MS, '+1 wk': 7 * DAY_MS };

export function DevPanel({ controls }: Readonly<{ controls: DevControls }>) {
  const { simulateForeground, standIns } = controls;
  const { clock, push, billing, health, deviceLock, files, links, telemetry } =
    standIns;
  const { offsetMs } = useStore(clock.state);
  const { entitlement } = useStore(billing.state);
  const { samples } = useStore(health.state);
  const { lastOpenedUrl } = useStore(links.state);
  const { events } = useStore(telemetry.state);
  useStore(push.state);

  return (
    <aside
      aria-label="Dev panel"
      style={{
        width: 600,
        padding: '16px 0',
        overflowY: 'auto',
        font: '13px system-ui',
        color: '#1E2E2C',
      }}
    >
      <div style={{ columns: 2 }}>
        <PanelSection title="Sample logs">
          {[0.25, 2, 20].map((years) => (
            <PanelButton
              key={years}
              label={`${years} yr`}
              onClick={() => controls.sample(years)}
            />
          ))}
          <PanelButton label="Fresh install" onClick={controls.resetApp} />
        </PanelSection>

        <PanelSection title="Clock">
          {Object.entries(CLOCK_STEPS).map(([label, durationMs]) => (
            <PanelButton
              key={label}
              label={label}
              onClick={() => controls.advanceClock(durationMs)}
            />
          ))}
          <PanelButton
            label="Reset"
            onClick={() => controls.advanceClock(-offsetMs)}
          />
          <PanelOutput lines={[toLocalDateTime(clock.now())]} />
        </PanelSection>

        <PanelSection title="Notifications">
          <StateSelect
            state={push.state}
            field="permission"
            options={['requestable', 'granted', 'denied']}
            onChange={simulateForeground}
          />
          <StateSelect
            state={push.state}
            field="promptAnswer"
            options={['granted', 'denied']}
          />
          <StateSelect
            state={push.state}
            field="isFailing"
            options={[false, true]}
            onChange={simulateForeground}
          />
          <PanelButton
            label="Tap the notification"
            onClick={push.tapReminder}
          />
          <PanelOutput
            lines={push
              .listPending()
              .map(
                ({ at, repeatsWeekly }) =>
                  `pending ${toLocalDateTime(at)} ${repeatsWeekly ? 'weekly' : 'once'}`,
              )}
          />
        </PanelSection>

        <PanelSection title="Store">
          {PRO_STATES.map((proState) => (
            <PanelButton
              key={proState}
              label={proState}
              onClick={() => controls.setPro(proState)}
            />
          ))}
          <StateSelect
            state={billing.state}
            field="behavior"
            options={STORE_BEHAVIORS}
          />
          <PanelOutput lines={[JSON.stringify(entitlement)]} />
        </PanelSection>

        <PanelSection title="Samples in the health store">
          <StateSelect
            state={health.state}
            field="access"
            options={['granted', 'denied', 'unavailable']}
            onChange={simulateForeground}
          />
          <StateSelect
            state={health.state}
            field="failingRead"
            options={['none', 'weights', 'steps']}
            onChange={simulateForeground}
          />
          <PanelButton
            label="Fill 90 d"
            onClick={() => controls.fillHealthStore(90)}
          />
          <PanelButton
            label="Empty"
            onClick={() => controls.fillHealthStore(0)}
          />
          <PanelOutput lines={[`${samples.length} samples`]} />
        </PanelSection>

        <PanelSection title="Text size">
          <StateSelect
            state={standIns.display}
            field="fontScale"
            options={[1, 1.3, 2]}
            onChange={() => location.reload()}
          />
        </PanelSection>

        <PanelSection title="Database writes">
          <StateSelect
            state={standIns.databaseFaults}
            field="isFailing"
            options={[false, true]}
          />
        </PanelSection>

        <PanelSection title="Unlock prompt">
          <StateSelect
            state={deviceLock.state}
            field="result"
            options={['unlocked', 'refused', 'no-passcode']}
          />
        </PanelSection>

        <PanelSection title="Sharing, printing and links">
          <StateSelect
            state={files.state}
            field="isFailing"
            options={[false, true]}
          />
          <PanelOutput
            lines={lastOpenedUrl ? [`opened ${lastOpenedUrl}`] : []}
          />
        </PanelSection>

        <PanelSection title="Widget preview">
          <WidgetPreview widget={standIns.widget} clock={clock} />
        </PanelSection>

        <PanelSection title="Telemetry events">
          <PanelOutput
            lines={events.slice(-6).map((event) => JSON.stringify(event))}
          />
        </PanelSection>
      </div>
    </aside>
  );
}
