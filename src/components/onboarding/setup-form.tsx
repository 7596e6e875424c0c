import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import type { FieldErrors } from 'react-hook-form';

import { closeScreen } from '@/components/navigation/close-screen';
import { WRITE_FAILED_MESSAGE } from '@/components/shared/use-actions';
import { useSingleFlight } from '@/components/shared/use-single-flight';
import { completeOnboarding } from '@/state/actions/onboarding-actions';
import { useRuntime } from '@/state/views/use-runtime';
import { Button } from '@/ui/button';
import { ErrorText } from '@/ui/error-text';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';

import { SETUP_STEPS } from './setup-steps';
import {
  useSetupForm,
  type SetupInput,
  type SetupOutput,
} from './use-setup-form';

export function SetupForm() {
  const { writer } = useRuntime();
  const form = useSetupForm();
  const [stepIndex, setStepIndex] = useState(0);
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  const { title, detail, fields, Step } =
    SETUP_STEPS[stepIndex] ?? SETUP_STEPS[0];
  const isLastStep = stepIndex === SETUP_STEPS.length - 1;

  function showPreviousStep(): void {
    if (stepIndex === 0) closeScreen();
    else setStepIndex(stepIndex - 1);
  }
  usePreventRemove(stepIndex > 0, showPreviousStep);

  const saveAnswers = useSingleFlight(async (values: SetupOutput) => {
    const action = completeOnboarding({
      dosage: values.dosage,
      slot: values.slot,
      weightUnit: form.getValues('startWeight.unit'),
      startWeightKg: values.startWeight,
      lastShot: values.hasLastShot
        ? {
            takenAt: values.lastShotTime.instant,
            siteId: values.lastShotSiteId,
          }
        : null,
    });
    await writer.dispatch(action).catch(() => setHasWriteFailed(true));
  });

  function advanceUnlessInvalid(errors: FieldErrors<SetupInput>): void {
    if (!fields.some((field) => field in errors)) setStepIndex(stepIndex + 1);
  }

  const handleContinue = isLastStep
    ? form.handleSubmit(saveAnswers)
    : form.handleSubmit(
        () => setStepIndex(stepIndex + 1),
        advanceUnlessInvalid,
      );

  return (
    <Screen
      key={stepIndex}
      title={title}
      overline={`Step ${stepIndex + 1} of ${SETUP_STEPS.length}`}
      onBack={showPreviousStep}
      footer={
        <>
          <ErrorText
            message={hasWriteFailed ? WRITE_FAILED_MESSAGE : undefined}
          />
          <Button label="Continue" onPress={handleContinue} />
        </>
      }
    >
      <Text color="softText">{detail}</Text>
      <Step control={form.control} />
    </Screen>
  );
}
