import { StyleSheet, View } from 'react-native';

import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/theme';

const BENEFITS = [
  'A PDF report for your doctor',
  'Your whole history, with dose markers',
  'Site rotation and side-effect counts',
  'Pen supplies and run-out date',
  'The home-screen widget',
];

export function ProBenefits() {
  return (
    <Card style={styles.card}>
      {BENEFITS.map((benefit) => (
        <View key={benefit} style={styles.benefit}>
          <Icon name="check" size={18} />
          <Text>{benefit}</Text>
        </View>
      ))}
      <Text variant="caption" color="softText">
        Always free: logging, the countdown and reminder, the last 30 days,
        transfer and CSV. Nothing you enter is deleted when Pro ends.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
