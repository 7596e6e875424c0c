import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from './theme';
import { WrapRow } from './wrap-row';

const MIN_FIELD_WIDTH = 136;

/** Equal-width fields that stack when their text needs the room. */
export function FieldRow({ children }: Readonly<{ children: ReactNode }>) {
  const { fontScale } = useWindowDimensions();
  return (
    <WrapRow style={styles.row}>
      {Children.map(
        children,
        (field) =>
          field && (
            <View
              style={[styles.field, { flexBasis: MIN_FIELD_WIDTH * fontScale }]}
            >
              {field}
            </View>
          ),
      )}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.md },
  field: { flexGrow: 1, flexShrink: 1 },
});
