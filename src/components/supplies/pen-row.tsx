import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { useActions } from '@/components/shared/use-actions';
import { useDateFormatter } from '@/components/shared/use-services';
import { formatDosage } from '@/domain/dose/dose-format';
import type { PenSupply } from '@/domain/supplies/supplies';
import { setPenFinished } from '@/state/actions/pen-actions';
import { useToday } from '@/state/views/logbook-views';
import { Button } from '@/ui/button';
import { FractionBar } from '@/ui/fraction-bar';
import { ListRow } from '@/ui/list-row';
import { spacing } from '@/ui/theme';
import { WrapRow } from '@/ui/wrap-row';

export function PenRow({ pen }: Readonly<{ pen: PenSupply }>) {
  const { formatDate } = useDateFormatter();
  const { runWithUndo } = useActions();
  const today = useToday();
  const { id, dosesLeft, dosesUsed, totalDoses, useBy } = pen;
  const isFinished = dosesLeft === 0;
  const details = [
    isFinished
      ? `${dosesUsed} of ${totalDoses} used`
      : `${dosesLeft} of ${totalDoses} left`,
    formatDosage(pen),
    useBy &&
      `${useBy < today ? 'use-by date was' : 'use by'} ${formatDate(useBy)}`,
  ];

  return (
    <View>
      <ListRow
        title={pen.label}
        detail={details.filter(Boolean).join(' · ')}
        tag={isFinished ? 'Finished' : undefined}
        onPress={() =>
          router.navigate({ pathname: '/supplies/[id]', params: { id } })
        }
      />
      {!isFinished && (
        <View style={styles.bar}>
          <FractionBar fraction={dosesLeft / totalDoses} />
        </View>
      )}
      <WrapRow style={styles.actions}>
        <Button
          label="Add another like this"
          variant="plain"
          isCompact
          onPress={() =>
            router.navigate({ pathname: '/supplies/new', params: { like: id } })
          }
        />
        {!isFinished && (
          <Button
            label="Mark finished"
            variant="plain"
            isCompact
            onPress={() =>
              runWithUndo(setPenFinished(id, true), 'Marked finished')
            }
          />
        )}
        {pen.finishedManually && (
          <Button
            label="Reopen"
            variant="plain"
            isCompact
            onPress={() => runWithUndo(setPenFinished(id, false), 'Reopened')}
          />
        )}
      </WrapRow>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  actions: { gap: 0, justifyContent: 'space-between' },
});
