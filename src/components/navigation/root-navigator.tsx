import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';

import { useIsSetUp } from '@/state/views/logbook-views';
import { useColors } from '@/ui/use-theme';

import { renderWhenLoaded } from './render-when-loaded';
import { useIsReducedMotion } from './use-is-reduced-motion';
import { useReminderTaps } from './use-reminder-taps';

/**
 * Sheets slide up inside the stack instead of using a native modal, which iOS
 * would draw above the toast, the dialogs and the app lock.
 */
const SHEET_ROUTES = [
  'log-shot',
  'shots/[id]',
  'check-in',
  'weights/new',
  'weights/[id]',
  'regimens/new',
  'regimens/[id]',
  'shot-day',
  'move-reminder',
  'supplies/new',
  'supplies/[id]',
  'paywall',
];

const PAGE_ROUTES = [
  'regimens/index',
  'schedule',
  'sites',
  'units',
  'supplies/index',
  'site-rotation',
  'trends',
  'report',
  'export',
  'import-csv',
];

export function RootNavigator() {
  const colors = useColors();
  const isSetUp = useIsSetUp();
  const isReducedMotion = useIsReducedMotion();
  useReminderTaps();

  return (
    <ThemeProvider
      value={{
        ...DefaultTheme,
        colors: { ...DefaultTheme.colors, background: colors.ground },
      }}
    >
      <Stack
        screenLayout={renderWhenLoaded}
        screenOptions={{
          headerShown: false,
          animation: isReducedMotion ? 'none' : 'default',
        }}
      >
        <Stack.Protected guard={isSetUp}>
          <Stack.Screen name="(tabs)" />
          {SHEET_ROUTES.map((name) => (
            <Stack.Screen
              key={name}
              name={name}
              options={{
                animation: isReducedMotion ? 'none' : 'slide_from_bottom',
                animationDuration: 250,
              }}
            />
          ))}
          {PAGE_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={!isSetUp}>
          <Stack.Screen name="welcome" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
