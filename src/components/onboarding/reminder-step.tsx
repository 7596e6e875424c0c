import { router } from 'expo-router';

import { returnToHome } from '@/components/navigation/close-screen';
import { useRequestNotifications } from '@/components/schedule/use-request-notifications';
import { useWeeklySlotText } from '@/components/schedule/use-weekly-slot-text';
import { useSingleFlight } from '@/components/shared/use-single-flight';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/row-group';
import { Screen } from '@/ui/screen';

/** The end of onboarding: gives the reason for the notification permission, then asks for it. */
export function ReminderStep() {
  const slotText = useWeeklySlotText();
  const requestNotifications = useRequestNotifications();

  const enableReminder = useSingleFlight(async () => {
    await requestNotifications();
    returnToHome();
  });

  return (
    <Screen
      title="You are set up"
      footer={
        <>
          <Button label="Turn on the reminder" onPress={enableReminder} />
          <Button label="Not now" variant="plain" onPress={returnToHome} />
        </>
      }
    >
      <EmptyState
        icon="bell"
        title="One reminder a week"
        message={`To remind you on ${slotText}, Sennight needs permission to show notifications. The reminder is set on this phone, and names no medicine or dose.`}
      />
      <RowGroup>
        <ListRow
          icon="file-plus"
          title="Bring your history"
          detail="From Shotsy, a scale’s app or a spreadsheet"
          onPress={() => router.navigate('/import-csv')}
        />
      </RowGroup>
    </Screen>
  );
}
