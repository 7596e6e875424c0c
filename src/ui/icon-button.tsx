import { Icon, type IconName } from './icon';
import { radii } from './theme';
import { Touchable } from './touchable';
import { createThemedStyles } from './use-theme';

type IconButtonProps = Readonly<{
  icon: IconName;
  label: string;
  onPress: () => void;
}>;

export function IconButton({ icon, label, onPress }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} color="text" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    alignItems: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.mutedSurface,
  },
}));
