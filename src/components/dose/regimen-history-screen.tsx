import { router } from 'expo-router';

import { closeScreen } from '@/components/navigation/close-screen';
import { useDateFormatter } from '@/components/shared/use-services';
import { formatDosage, formatRegimenPeriod } from '@/domain/dose/dose-format';
import { useTable } from '@/state/views/logbook-views';
import { Button } from '@/ui/button';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/row-group';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';

export function RegimenHistoryScreen() {
  const formatter = useDateFormatter();
  const regimens = useTable('regimens');
  return (
    <Screen
      title="Dose and medicine"
      onBack={closeScreen}
      footer={
        <Button
          label="Change dose or medicine"
          onPress={() => router.navigate('/regimens/new')}
        />
      }
    >
      <Section
        title="Dose history"
        detail="Tap a period to correct it. Shots you have logged keep their own dose and medicine."
      >
        <RowGroup>
          {regimens.toReversed().map((regimen) => (
            <ListRow
              key={regimen.id}
              title={formatDosage(regimen)}
              detail={formatRegimenPeriod(regimen, formatter)}
              tag={regimen.endedOn === null ? 'Current' : undefined}
              onPress={() =>
                router.navigate({
                  pathname: '/regimens/[id]',
                  params: { id: regimen.id },
                })
              }
            />
          ))}
        </RowGroup>
      </Section>
    </Screen>
  );
}
