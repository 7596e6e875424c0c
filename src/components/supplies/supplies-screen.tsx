import { router } from 'expo-router';

import { closeScreen } from '@/components/navigation/close-screen';
import { PagedRows } from '@/components/shared/paged-rows';
import { useDateFormatter } from '@/components/shared/use-services';
import { formatCount } from '@/domain/shared/text';
import {
  countDosesLeft,
  findRunOutDate,
  type PenSupply,
} from '@/domain/supplies/supplies';
import { useNextShotAt } from '@/state/views/logbook-views';
import { usePenSupplies } from '@/state/views/pro-views';
import { useAppState } from '@/state/views/use-runtime';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';

import { PenRow } from './pen-row';

function PenSection({
  title,
  pens,
}: Readonly<{ title: string; pens: readonly PenSupply[] }>) {
  if (pens.length === 0) return null;
  return (
    <Section title={title}>
      <PagedRows
        items={pens}
        renderRow={(pen) => <PenRow key={pen.id} pen={pen} />}
      />
    </Section>
  );
}

export function SuppliesScreen() {
  const { formatDate } = useDateFormatter();
  const supplies = usePenSupplies();
  const dosesLeft = countDosesLeft(supplies);
  const nextShotAt = useNextShotAt();
  const runOutDate = useAppState(({ now }) =>
    findRunOutDate(dosesLeft, nextShotAt, now),
  );

  return (
    <Screen
      title="Supplies"
      onBack={closeScreen}
      footer={
        <Button
          label="Add a pen"
          icon="plus"
          onPress={() => router.navigate('/supplies/new')}
        />
      }
    >
      {supplies.length === 0 ? (
        <EmptyState
          icon="package"
          title="No pens yet"
          message="Add a pen, a vial or a box of single-dose pens. Each shot you log from it counts down its doses."
        />
      ) : (
        <Card accessible>
          <Text variant="display">{`${formatCount(dosesLeft, 'dose')} left`}</Text>
          {runOutDate && (
            <Text color="softText">{`At one a week, runs out with the shot on ${formatDate(runOutDate)}.`}</Text>
          )}
        </Card>
      )}
      <PenSection
        title="On hand"
        pens={supplies.filter((pen) => pen.dosesLeft > 0)}
      />
      <PenSection
        title="Earlier"
        pens={supplies.filter((pen) => pen.dosesLeft === 0).reverse()}
      />
    </Screen>
  );
}
