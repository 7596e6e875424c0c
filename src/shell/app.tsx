import { ExpoRoot } from 'expo-router';

import { AppProviders, type AppProvidersProps } from './app-providers';

const routeContext = require.context('../app', true, /\.tsx$/);

export function App(props: Omit<AppProvidersProps, 'children'>) {
  return (
    <AppProviders {...props}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
