import { View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { radii, spacing } from './theme';
import { Touchable } from './touchable';
import { createThemedStyles } from './use-theme';

export type Segment<Value> = Readonly<{
  value: Value;
  label: string;
  /** A fuller name for screen readers. It must contain `label`. */
  accessibleName?: string;
  isLocked?: boolean;
}>;

type SegmentedControlProps<Value> = Readonly<{
  label: string;
  segments: readonly Segment<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}>;

export function SegmentedControl<Value>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} style={styles.track}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.label}
            label={segment.accessibleName ?? segment.label}
            accessibilityHint={segment.isLocked ? 'Locked' : undefined}
            isSelected={isSelected}
            onPress={() => onChange(segment.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              {segment.isLocked && (
                <Icon name="lock" color="softText" size={11} />
              )}
              <Text
                variant={isSelected ? 'label' : 'body'}
                color={isSelected ? 'text' : 'softText'}
              >
                {segment.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.md,
    backgroundColor: colors.mutedSurface,
  },
  segment: { flexGrow: 1, maxWidth: '100%', padding: 3 },
  thumb: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radii.sm + 1,
  },
  selectedThumb: {
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
