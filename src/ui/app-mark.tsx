import { StyleSheet, View } from 'react-native';

import { darkColors, lightColors, radii } from './theme';
import { WeekRing } from './week-ring';

const SEGMENT_COLORS = [
  ...Array<string>(6).fill(lightColors.ground),
  darkColors.accent,
];

/** The app icon, which is the same in light and dark. */
export function AppMark() {
  return (
    <View style={styles.tile}>
      <View style={styles.ring}>
        <WeekRing size={50} strokeWidth={8} segmentColors={SEGMENT_COLORS} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 84,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.lg,
    backgroundColor: lightColors.brand,
  },
  ring: { transform: [{ rotate: '25.7deg' }] },
});
