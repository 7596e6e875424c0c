import { registerRootComponent } from 'expo';
import { useCallback, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { AppServices } from '@/components/shared/use-services';
import { expoSqlDriver } from '@/infrastructure/database/expo-sql-driver';
import { createPortableServices } from '@/infrastructure/device/portable-services';
import { App } from '@/shell/app';
import type { Runtime } from '@/state/runtime';

import { createDevControls, type DevControls } from './dev-controls';
import { DevPanel } from './panel/dev-panel';
import { BrowserDateTimePicker } from './stand-ins/browser-date-time-picker';
import { browserDocumentHost } from './stand-ins/browser-document-host';
import { applyBrowserFontScale } from './stand-ins/browser-font-scale';
import { createFailingSqlDriver } from './stand-ins/failing-sql-driver';
import { createStandIns } from './stand-ins/stand-ins';
import { createBrowserState } from './stand-ins/state-factory';

const PHONE_WIDTH = 390;

/** Wider than a tablet in portrait, so that a tablet layout can be tried too. */
const MIN_WIDTH_FOR_PANEL = 1050;

const standIns = createStandIns(createBrowserState, browserDocumentHost);
const services: AppServices = {
  ...createPortableServices(
    createFailingSqlDriver(
      expoSqlDriver,
      () => standIns.databaseFaults.getState().isFailing,
    ),
  ),
  ...standIns,
  DateTimePicker: BrowserDateTimePicker,
};

function BrowserApp() {
  const hasPanel = useWindowDimensions().width >= MIN_WIDTH_FOR_PANEL;
  const [controls, setControls] = useState<DevControls | null>(null);

  const handleReady = useCallback((runtime: Runtime) => {
    globalThis.sennightDev = createDevControls(runtime, standIns);
    setControls(globalThis.sennightDev);
  }, []);
  const [app] = useState(() => (
    <App services={services} onReady={handleReady} />
  ));

  return (
    <View style={styles.window}>
      <View role="main" style={hasPanel ? styles.phone : styles.fullWidth}>
        {app}
      </View>
      {hasPanel && controls && <DevPanel controls={controls} />}
    </View>
  );
}

const styles = StyleSheet.create({
  window: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 32,
    backgroundColor: '#D9D5CB',
  },
  fullWidth: { flex: 1 },
  phone: {
    width: PHONE_WIDTH,
    maxHeight: 844,
    marginVertical: 16,
    borderRadius: 28,
    overflow: 'hidden',
  },
});

// Hermes has no scheduler.yield(), so long tasks yield through timers.
Reflect.set(globalThis, 'scheduler', undefined);

const { fontScale } = standIns.display.getState();
if (fontScale !== 1) applyBrowserFontScale(fontScale);

registerRootComponent(BrowserApp);
