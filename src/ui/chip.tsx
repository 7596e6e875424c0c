import { Icon } from './icon';
import { Text } from './text';
import { radii, spacing } from './theme';
import { Touchable } from './touchable';
import { createThemedStyles } from './use-theme';

type ChipProps = Readonly<{
  label: string;
  isSelected: boolean;
  onPress: () => void;
}>;

export function Chip({ label, isSelected, onPress }: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      isSelected={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {isSelected && <Icon name="check" color="onBrand" size={14} />}
      <Text color={isSelected ? 'onBrand' : 'text'}>{label}</Text>
    </Touchable>
  );
}

// The check mark takes the place of padding, so selecting a chip never reflows its group.
const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    maxWidth: '100%',
    paddingHorizontal: 18,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.lg + 2,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selected: {
    paddingLeft: 8,
    paddingRight: 12,
    borderColor: colors.brand,
    backgroundColor: colors.brand,
  },
}));
