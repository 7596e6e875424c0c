import { router } from 'expo-router';
import { Platform } from 'react-native';

import { useDateFormatter } from '@/components/shared/use-services';
import { useSystemLinks } from '@/components/shared/use-system-links';
import { describeEntitlement } from '@/domain/pro/plan-wording';
import { useAppState } from '@/state/views/use-runtime';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/row-group';

const MANAGEMENT_URL =
  Platform.OS === 'android'
    ? 'https://play.google.com/store/account/subscriptions'
    : 'https://apps.apple.com/account/subscriptions';

export function useEntitlementText(): string {
  const formatter = useDateFormatter();
  return useAppState(({ logbook, now }) =>
    describeEntitlement(logbook.entitlement, now, formatter),
  );
}

export function SubscriptionRows() {
  const { openUrl } = useSystemLinks();
  const entitlementText = useEntitlementText();
  const hasSubscribed = useAppState(
    ({ logbook }) => logbook.entitlement.expiresAt !== null,
  );
  return (
    <RowGroup>
      <ListRow
        icon="star"
        title="Sennight Pro"
        detail={entitlementText}
        onPress={() => router.navigate('/paywall')}
      />
      {hasSubscribed && (
        <ListRow
          icon="external-link"
          title="Manage subscription"
          detail="Change or cancel it in the store"
          onPress={() => openUrl(MANAGEMENT_URL)}
        />
      )}
    </RowGroup>
  );
}
