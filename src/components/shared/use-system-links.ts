import { showToast } from '@/ui/toast';

import { useServices } from './use-services';

function reportLinkFailure(): void {
  showToast('Your phone could not open that.');
}

/** SystemLinks whose failures become a toast. */
export function useSystemLinks() {
  const { links } = useServices();
  return {
    openAppSettings: (): void =>
      void links.openAppSettings().catch(reportLinkFailure),
    openUrl: (url: string): void =>
      void links.openUrl(url).catch(reportLinkFailure),
  };
}
