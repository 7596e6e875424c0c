import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Divider } from './divider';
import { radii } from './theme';
import { createThemedStyles } from './use-theme';

type CardSegmentProps = Readonly<{
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}>;

/** One row of a virtualised list. Consecutive segments look like one RowGroup. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps) {
  const styles = useStyles();
  return (
    <View
      style={[styles.segment, isFirst && styles.first, isLast && styles.last]}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  segment: { overflow: 'hidden', backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
  last: { borderBottomLeftRadius: radii.lg, borderBottomRightRadius: radii.lg },
}));
