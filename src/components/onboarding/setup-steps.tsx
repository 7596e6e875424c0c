import { useController } from 'react-hook-form';

import { SitePicker } from '@/components/shared/body-map/site-picker';
import { DoseField } from '@/components/shared/forms/dose-field';
import { EntryTimeField } from '@/components/shared/forms/entry-time-field';
import { FormDateField } from '@/components/shared/forms/form-date-field';
import { MedicineField } from '@/components/shared/forms/medicine-field';
import { WeekdayField } from '@/components/shared/forms/weekday-field';
import { WeightField } from '@/components/shared/forms/weight-field';
import { WEIGHT_UNITS } from '@/domain/weight/weight-units';
import { ChoiceRow } from '@/ui/choice-row';
import { RowGroup } from '@/ui/row-group';
import { Section } from '@/ui/section';
import { SegmentedControl } from '@/ui/segmented-control';

import type { SetupStepProps } from './use-setup-form';

const UNIT_SEGMENTS = WEIGHT_UNITS.map((unit) => ({
  value: unit,
  label: unit === 'st' ? 'st + lb' : unit,
}));

function MedicineStep({ control }: SetupStepProps) {
  return (
    <>
      <MedicineField control={control} name="dosage.medName" />
      <DoseField control={control} name="dosage.doseMcg" />
    </>
  );
}

function ScheduleStep({ control }: SetupStepProps) {
  return (
    <>
      <WeekdayField control={control} name="slot.shotWeekday" />
      <FormDateField
        control={control}
        name="slot.shotTime"
        label="Time"
        mode="time"
      />
    </>
  );
}

function StartingPointStep({ control }: SetupStepProps) {
  const { value: weight, onChange: setWeight } = useController({
    control,
    name: 'startWeight',
  }).field;
  const { value: hasLastShot, onChange: setHasLastShot } = useController({
    control,
    name: 'hasLastShot',
  }).field;
  const { onChange: setLastShotTime } = useController({
    control,
    name: 'lastShotTime',
  }).field;

  function toggleLastShot(): void {
    // A hidden, invalid time would block the form with no visible error.
    setLastShotTime(null);
    setHasLastShot(!hasLastShot);
  }

  return (
    <>
      <Section title="Start weight">
        <SegmentedControl
          label="Unit"
          segments={UNIT_SEGMENTS}
          value={weight.unit}
          onChange={(unit) => setWeight({ ...weight, unit })}
        />
        <WeightField control={control} name="startWeight" />
      </Section>
      <Section title="Already started?">
        <RowGroup>
          <ChoiceRow
            role="checkbox"
            title="Add your last shot"
            detail="The countdown starts from it"
            isChecked={hasLastShot}
            onPress={toggleLastShot}
          />
        </RowGroup>
      </Section>
      {hasLastShot && (
        <EntryTimeField
          control={control}
          name="lastShotTime"
          original={undefined}
        />
      )}
      {hasLastShot && <SitePicker control={control} name="lastShotSiteId" />}
    </>
  );
}

/** `fields` are the form fields whose errors the step shows. */
export const SETUP_STEPS = [
  {
    title: 'Your medicine',
    detail: 'As it was prescribed to you. You can change it at any time.',
    fields: ['dosage'],
    Step: MedicineStep,
  },
  {
    title: 'Your shot day',
    detail: 'The countdown and the reminder follow this day and time.',
    fields: ['slot'],
    Step: ScheduleStep,
  },
  {
    title: 'Starting point',
    detail: 'Both are optional.',
    fields: ['startWeight', 'lastShotTime'],
    Step: StartingPointStep,
  },
] as const;
