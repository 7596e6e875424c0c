import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { spacing } from './theme';

type SectionProps = Readonly<{
  title: string;
  detail?: string;
  children?: ReactNode;
}>;

export function Section({ title, detail, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <View>
        <Text role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
        {!!detail && (
          <Text variant="caption" color="softText">
            {detail}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.sm },
});
