import type { SystemLinks } from '@/domain/ports/device';

import type { StateFactory } from './state-factory';

export function createFakeSystemLinks(createState: StateFactory) {
  const state = createState<{ lastOpenedUrl: string | null }>('links', {
    lastOpenedUrl: null,
  });
  const links: SystemLinks = {
    openAppSettings: async () =>
      state.setState({ lastOpenedUrl: 'app-settings:' }),
    openUrl: async (lastOpenedUrl) => state.setState({ lastOpenedUrl }),
  };
  return { ...links, state };
}
