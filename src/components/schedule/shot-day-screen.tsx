import { useForm, useWatch } from 'react-hook-form';

import { FormDateField } from '@/components/shared/forms/form-date-field';
import { FormScreen } from '@/components/shared/forms/form-screen';
import { WeekdayField } from '@/components/shared/forms/weekday-field';
import { useActions } from '@/components/shared/use-actions';
import { useDateFormatter } from '@/components/shared/use-services';
import type { WeeklySlot } from '@/domain/schedule/next-shot';
import { changeSchedule } from '@/state/actions/schedule-actions';
import { useSetting } from '@/state/views/logbook-views';
import { previewNextShotAt } from '@/state/views/preview-next-shot';
import { useRuntime } from '@/state/views/use-runtime';
import { Notice } from '@/ui/notice';

export function ShotDayScreen() {
  const formatter = useDateFormatter();
  const { saveWithUndo } = useActions();
  const form = useForm<WeeklySlot>({
    defaultValues: {
      shotWeekday: useSetting('shotWeekday'),
      shotTime: useSetting('shotTime'),
    },
  });
  const { control } = form;
  const [shotWeekday, shotTime] = useWatch({
    control,
    name: ['shotWeekday', 'shotTime'],
  });
  const dueAt = previewNextShotAt(
    useRuntime(),
    changeSchedule({ shotWeekday, shotTime }),
  );

  return (
    <FormScreen
      title="Day and time"
      form={form}
      onSave={(slot) => saveWithUndo(changeSchedule(slot), 'Shot day saved')}
    >
      <WeekdayField control={control} name="shotWeekday" />
      <FormDateField
        control={control}
        name="shotTime"
        label="Time"
        mode="time"
      />
      {dueAt !== null && (
        <Notice
          icon="bell"
          title="Next shot, once you save"
          message={formatter.formatSlot(dueAt)}
        />
      )}
    </FormScreen>
  );
}
