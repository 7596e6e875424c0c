import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { closeScreen } from '@/components/navigation/close-screen';
import { useDateFormatter } from '@/components/shared/use-services';
import type { PlanId } from '@/domain/ports/billing';
import { describePlan } from '@/domain/pro/plan-wording';
import { useToday } from '@/state/views/logbook-views';
import { useIsPro } from '@/state/views/pro-views';
import { useRuntime } from '@/state/views/use-runtime';
import { Button } from '@/ui/button';
import { ChoiceRow } from '@/ui/choice-row';
import { ErrorText } from '@/ui/error-text';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { RowGroup } from '@/ui/row-group';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { WrapRow } from '@/ui/wrap-row';

import { ProBenefits } from './pro-benefits';
import { useEntitlementText } from './subscription-rows';
import { usePlans } from './use-plans';
import { useStoreRequest } from './use-store-request';

function PlanChooser() {
  const formatter = useDateFormatter();
  const today = useToday();
  const { plans, reloadPlans } = usePlans();
  const { sendRequest, pendingRequest, errorMessage } = useStoreRequest();
  const [chosenId, setChosenId] = useState<PlanId>('yearly');
  const offers = (plans ?? []).map((plan) => ({
    id: plan.id,
    ...describePlan(plan, today, formatter),
  }));
  const chosenOffer = offers.find(({ id }) => id === chosenId) ?? offers[0];

  return (
    <>
      <RowGroup>
        {plans === null && (
          <ListRow icon="loader" title="Asking the store for prices…" />
        )}
        {plans?.length === 0 && (
          <ListRow
            icon="cloud-off"
            title="Store unavailable"
            detail="Your logbook works as usual."
            action={
              <Button
                label="Retry"
                variant="tinted"
                isCompact
                onPress={reloadPlans}
              />
            }
          />
        )}
        {offers.map(({ id, title, detail }) => (
          <ChoiceRow
            key={id}
            role="radio"
            title={title}
            detail={detail}
            isChecked={id === chosenOffer?.id}
            onPress={() => setChosenId(id)}
          />
        ))}
      </RowGroup>
      {chosenOffer && (
        <>
          <Text variant="caption" isCentered>
            {chosenOffer.terms}
          </Text>
          <Button
            label={chosenOffer.actionLabel}
            isBusy={pendingRequest === chosenOffer.id}
            onPress={() => sendRequest(chosenOffer.id)}
          />
        </>
      )}
      <ErrorText message={errorMessage} />
      <Button
        label="Restore purchase"
        variant="tinted"
        isBusy={pendingRequest === 'restore'}
        onPress={() => sendRequest('restore')}
      />
    </>
  );
}

function ActivePlan() {
  const entitlementText = useEntitlementText();
  const { leavePaywall } = useStoreRequest();
  return (
    <>
      <Notice icon="star" title="You have Pro" message={entitlementText} />
      <Button label="Continue" onPress={leavePaywall} />
    </>
  );
}

export function PaywallScreen() {
  const { trackEvent } = useRuntime();
  const isPro = useIsPro();
  useEffect(() => trackEvent({ name: 'paywall_opened' }), [trackEvent]);
  return (
    <Screen title="Sennight Pro" onClose={closeScreen}>
      <ProBenefits />
      {isPro ? <ActivePlan /> : <PlanChooser />}
      <WrapRow style={styles.links}>
        <Button
          label="Terms of use"
          variant="plain"
          isCompact
          onPress={() => router.navigate('/terms')}
        />
        <Button
          label="Privacy"
          variant="plain"
          isCompact
          onPress={() => router.navigate('/privacy')}
        />
      </WrapRow>
    </Screen>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'center' },
});
