import { router } from 'expo-router';

import { useIsPro } from '@/state/views/pro-views';
import { ListRow } from '@/ui/list-row';

import { PRO_FEATURES, type ProRoute } from './pro-features';

/** Opens `route`, or without Pro the paywall, which continues to it after a purchase. */
export function ProFeatureRow({ route }: Readonly<{ route: ProRoute }>) {
  const isPro = useIsPro();
  return (
    <ListRow
      {...PRO_FEATURES[route]}
      tag={isPro ? undefined : 'Pro'}
      onPress={() =>
        router.navigate(
          isPro ? route : { pathname: '/paywall', params: { next: route } },
        )
      }
    />
  );
}
