import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/ui/button';
import { ErrorText } from '@/ui/error-text';
import { FractionBar } from '@/ui/fraction-bar';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/theme';
import { useAnnouncement } from '@/ui/use-announcement';

import type { LongTask } from './use-long-task';

type LongTaskFooterProps = Readonly<{
  task: LongTask;
  progressLabel: string;
  children: ReactNode;
}>;

/** Progress and Cancel while `task` runs; otherwise its error, if any, and `children`. */
export function LongTaskFooter({
  task: { percent, errorMessage, cancelTask },
  progressLabel,
  children,
}: LongTaskFooterProps) {
  useAnnouncement(percent === null ? undefined : progressLabel);
  if (percent === null) {
    return (
      <>
        <ErrorText message={errorMessage} />
        {children}
      </>
    );
  }
  return (
    <>
      <Button label="Cancel" variant="tinted" onPress={cancelTask} />
      {/* Below Cancel, where the start button was, so that a double tap does not cancel. */}
      <View
        accessible
        role="progressbar"
        aria-label={progressLabel}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.progress}
      >
        <Text variant="label">{`${progressLabel}… ${percent}%`}</Text>
        <FractionBar fraction={percent / 100} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { justifyContent: 'center', gap: spacing.sm, minHeight: 54 },
});
