import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { View } from 'react-native';

import { Icon, type IconName } from '@/ui/icon';
import { Text } from '@/ui/text';
import { MAX_CONTENT_WIDTH, spacing } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { createThemedStyles } from '@/ui/use-theme';

import { renderWhenLoaded } from './render-when-loaded';

const TABS: readonly Readonly<{
  name: string;
  label: string;
  icon: IconName;
}>[] = [
  { name: 'index', label: 'Home', icon: 'home' },
  { name: 'weight', label: 'Weight', icon: 'activity' },
  { name: 'history', label: 'History', icon: 'list' },
  { name: 'settings', label: 'Settings', icon: 'settings' },
];

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, label, icon }) => {
        const isActive = state.routes[state.index]?.name === name;
        const color = isActive ? 'brand' : 'softText';
        return (
          <Touchable
            key={name}
            role="tab"
            label={label}
            aria-selected={isActive}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={icon} color={color} size={22} />
            <Text
              variant={isActive ? 'smallBold' : 'small'}
              color={color}
              maxFontSizeMultiplier={1.5}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function TabNavigator() {
  return (
    <Tabs
      screenLayout={renderWhenLoaded}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderColor: colors.mutedSurface,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    maxWidth: MAX_CONTENT_WIDTH / TABS.length,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm + 2,
  },
}));
