import { View } from 'react-native';

import { SlidingView } from './animations';
import { ListRow, type ListRowProps } from './list-row';
import { radii } from './theme';
import { useHasChanged } from './use-has-changed';
import { createThemedStyles } from './use-theme';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

type SwitchRowProps = Pick<ListRowProps, 'title' | 'detail' | 'icon'> &
  Readonly<{ isOn: boolean; onChange: (isOn: boolean) => void }>;

/** The whole row is the switch. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const styles = useStyles();
  const hasChanged = useHasChanged(isOn);
  const offset = isOn ? THUMB_TRAVEL : 0;
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      indicator={
        <View style={[styles.track, isOn && styles.trackOn]}>
          {hasChanged ? (
            <SlidingView initialOffset={THUMB_TRAVEL - offset} offset={offset}>
              <View style={styles.thumb} />
            </SlidingView>
          ) : (
            <View style={[styles.thumb, { marginLeft: offset }]} />
          )}
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.full,
    backgroundColor: colors.outline,
  },
  trackOn: { backgroundColor: colors.brand },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
}));
