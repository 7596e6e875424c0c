import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';

import { FormDateField } from '@/components/shared/forms/form-date-field';
import { FormScreen } from '@/components/shared/forms/form-screen';
import { useActions } from '@/components/shared/use-actions';
import { useServices } from '@/components/shared/use-services';
import { HOUR_MS } from '@/domain/time/local-date';
import { localDateTimeSchema } from '@/domain/time/time-rules';
import { toInstant, toLocalDateTime } from '@/domain/time/wall-clock';
import { moveReminder } from '@/state/actions/schedule-actions';
import { useNextShotAt } from '@/state/views/logbook-views';
import { Text } from '@/ui/text';

import { useWeeklySlotText } from './use-weekly-slot-text';

export function MoveReminderScreen() {
  const { clock } = useServices();
  const { saveWithUndo } = useActions();
  const slotText = useWeeklySlotText();
  const dueAt = useNextShotAt();
  const futureTimeSchema = v.pipe(
    localDateTimeSchema,
    v.check(
      (dateTime) => toInstant(dateTime) > clock.now(),
      'Choose a time in the future.',
    ),
  );
  const form = useForm({
    resolver: valibotResolver(v.object({ movedTo: futureTimeSchema })),
    defaultValues: {
      movedTo: toLocalDateTime(Math.max(dueAt ?? 0, clock.now() + HOUR_MS)),
    },
  });

  return (
    <FormScreen
      title="Move this reminder"
      form={form}
      onSave={({ movedTo }) =>
        saveWithUndo(moveReminder(movedTo), 'Reminder moved')
      }
    >
      <Text color="softText">{`The countdown and the reminder move this once. Afterwards they return to ${slotText}.`}</Text>
      <FormDateField
        control={form.control}
        name="movedTo"
        label="Remind me"
        mode="datetime"
        isFutureAllowed
      />
    </FormScreen>
  );
}
