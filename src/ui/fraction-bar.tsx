import { View } from 'react-native';

import { radii } from './theme';
import { createThemedStyles } from './use-theme';

/** Decorative: the text beside it states the value. `fraction` is from 0 to 1. */
export function FractionBar({ fraction }: Readonly<{ fraction: number }>) {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${100 * fraction}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.mutedSurface,
  },
  fill: { height: 8, borderRadius: radii.full, backgroundColor: colors.brand },
}));
