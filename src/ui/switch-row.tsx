import { useEffect, useState } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { ListRow, type ListRowProps } from './list-row';
import { radii } from './theme';
import { createThemedStyles } from './use-theme';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

type SwitchRowProps = Pick<ListRowProps, 'title' | 'detail' | 'icon'> &
  Readonly<{ isOn: boolean; onChange: (isOn: boolean) => void }>;

/** Mounts at the opposite end and slides to `offset`. */
function SlidingThumb({ offset }: Readonly<{ offset: number }>) {
  const styles = useStyles();
  const position = useSharedValue(THUMB_TRAVEL - offset);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get() }],
  }));
  useEffect(() => {
    position.set(withTiming(offset, { duration: 150 }));
  }, [position, offset]);
  return <Animated.View style={[styles.thumb, positionStyle]} />;
}

/** The whole row is the switch. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const styles = useStyles();
  // The thumb is static until the first change, so that opening a screen does not load Reanimated.
  const [wasInitiallyOn] = useState(isOn);
  const [hasChanged, setHasChanged] = useState(false);
  if (isOn !== wasInitiallyOn && !hasChanged) setHasChanged(true);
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
            <SlidingThumb offset={offset} />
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
