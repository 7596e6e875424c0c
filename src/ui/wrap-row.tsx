import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from './theme';

/** Lays children out side by side, and wraps them on narrow screens or with large text. */
export function WrapRow({ style, ...viewProps }: ViewProps) {
  return <View {...viewProps} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
