import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { useActions } from '@/components/shared/use-actions';
import { useDateFormatter } from '@/components/shared/use-services';
import { formatDose } from '@/domain/dose/dose-format';
import { getSiteLabel } from '@/domain/sites/sites';
import { resumeSchedule } from '@/state/actions/schedule-actions';
import { useNextShotAt, useTable, useToday } from '@/state/views/logbook-views';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/theme';

import { CountdownRing } from './countdown-ring';

function PausedState() {
  const { runWithUndo } = useActions();
  return (
    <View style={styles.paused}>
      <Icon name="pause-circle" size={56} />
      <Text variant="title">Paused</Text>
      <Button
        label="Resume"
        variant="tinted"
        icon="play"
        isCompact
        onPress={() => runWithUndo(resumeSchedule, 'Resumed')}
      />
    </View>
  );
}

export function NextShotCard() {
  const formatter = useDateFormatter();
  const today = useToday();
  const dueAt = useNextShotAt();
  const lastShot = useTable('shots').at(-1);
  return (
    <Card style={styles.card}>
      {dueAt === null ? <PausedState /> : <CountdownRing dueAt={dueAt} />}
      <View>
        <Text variant="label" isCentered>
          {dueAt === null
            ? 'No countdown and no reminder'
            : formatter.formatSlot(dueAt)}
        </Text>
        <Text variant="caption" color="softText" isCentered>
          {lastShot
            ? `Last shot: ${formatter.formatRelativeDay(lastShot.localDate, today)} · ${formatDose(lastShot.doseMcg)} · ${getSiteLabel(lastShot.siteId).toLowerCase()}`
            : 'No shots yet'}
        </Text>
      </View>
      <Button
        label="Log shot"
        icon="plus"
        onPress={() => router.navigate('/log-shot')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.lg + spacing.xs },
  paused: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
  },
});
