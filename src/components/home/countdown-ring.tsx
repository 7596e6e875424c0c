import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import {
  DAYS_PER_WEEK,
  describeCountdown,
  formatCountdown,
} from '@/domain/schedule/countdown';
import type { Instant } from '@/domain/time/local-date';
import { useAppState } from '@/state/views/use-runtime';
import { FadeOnChange } from '@/ui/fade-on-change';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/theme';
import { useColors } from '@/ui/use-theme';
import { WeekRing } from '@/ui/week-ring';

const RING_SIZE = 212;
const STACKED_RING_SIZE = 120;

/** Above this font scale the text no longer fits inside the ring and moves under it. */
const MAX_INSET_FONT_SCALE = 1.15;

/** Longer headlines use a smaller size, to fit inside the ring. */
const MAX_DISPLAY_LENGTH = '13 days'.length;

/** The only component on Home that re-renders as time passes. */
export function CountdownRing({ dueAt }: Readonly<{ dueAt: Instant }>) {
  const colors = useColors();
  const isStacked = useWindowDimensions().fontScale > MAX_INSET_FONT_SCALE;
  const countdown = useAppState(
    useShallow(({ now }) => describeCountdown(dueAt, now)),
  );
  const { status, headline, detail, elapsedDayCount } = countdown;

  const segmentColors = Array.from({ length: DAYS_PER_WEEK }, (_, index) => {
    if (index === DAYS_PER_WEEK - 1) return colors.accent;
    return index < elapsedDayCount ? colors.brand : colors.mutedSurface;
  });

  return (
    <View
      accessible
      role="timer"
      aria-label={formatCountdown(countdown)}
      style={styles.container}
    >
      <FadeOnChange value={elapsedDayCount}>
        <WeekRing
          size={isStacked ? STACKED_RING_SIZE : RING_SIZE}
          strokeWidth={13}
          segmentColors={segmentColors}
        />
      </FadeOnChange>
      <View style={[styles.text, !isStacked && styles.insetText]}>
        {status === 'upcoming' && (
          <Text variant="caption" color="softText">
            Next shot in
          </Text>
        )}
        <Text
          variant={headline.length > MAX_DISPLAY_LENGTH ? 'title' : 'display'}
          isCentered
        >
          {headline}
        </Text>
        {!!detail && (
          <Text variant="label" color="softText">
            {detail}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
  },
  text: { alignItems: 'center', justifyContent: 'center', maxWidth: '100%' },
  insetText: { position: 'absolute', inset: spacing.xxl },
});
