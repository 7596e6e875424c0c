import { View } from 'react-native';

import { spacing } from './theme';
import { createThemedStyles } from './use-theme';

export function Divider() {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = createThemedStyles((colors) => ({
  divider: {
    height: 1,
    marginHorizontal: spacing.lg,
    backgroundColor: colors.mutedSurface,
  },
}));
