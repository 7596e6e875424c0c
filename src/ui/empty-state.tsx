import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './card';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { radii, spacing } from './theme';
import { createThemedStyles } from './use-theme';

type EmptyStateProps = Readonly<{
  icon: IconName;
  title: string;
  message: string;
  children?: ReactNode;
}>;

export function EmptyState({
  icon,
  title,
  message,
  children,
}: EmptyStateProps) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.iconCircle}>
        <Icon name={icon} size={26} />
      </View>
      <Text role="heading" aria-level={2} variant="heading" isCentered>
        {title}
      </Text>
      <Text color="softText" isCentered>
        {message}
      </Text>
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { alignItems: 'center', paddingVertical: spacing.xl },
  iconCircle: {
    padding: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.brandTint,
  },
}));
