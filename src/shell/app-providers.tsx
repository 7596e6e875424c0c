import { StatusBar } from 'expo-status-bar';
import { StyleSheet, useColorScheme } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import {
  ServicesContext,
  type AppServices,
} from '@/components/shared/use-services';
import { darkColors, lightColors } from '@/ui/theme';
import { ColorsContext } from '@/ui/use-theme';

import { RuntimeProvider, type RuntimeProviderProps } from './runtime-provider';

export type AppProvidersProps = RuntimeProviderProps &
  Readonly<{ services: AppServices }>;

export function AppProviders({ services, ...runtimeProps }: AppProvidersProps) {
  const colors = useColorScheme() === 'dark' ? darkColors : lightColors;
  return (
    <ServicesContext value={services}>
      <ColorsContext value={colors}>
        <SafeAreaProvider
          initialMetrics={initialWindowMetrics}
          style={[styles.root, { backgroundColor: colors.ground }]}
        >
          <StatusBar style="auto" />
          <RuntimeProvider {...runtimeProps} />
        </SafeAreaProvider>
      </ColorsContext>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
