import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { MOOD_LABELS, MOODS } from '@/domain/check-in/side-effects';
import type { Mood } from '@/domain/logbook/logbook';
import { Section } from '@/ui/section';
import { Touchable } from '@/ui/touchable';
import { useColors } from '@/ui/use-theme';

import type { CheckInFieldProps } from './use-check-in-form';

const EYES_PATH = 'M19 18v3M33 18v3';

const MOUTH_PATHS: Readonly<Record<Mood, string>> = {
  1: 'M16 38Q26 25 36 38',
  2: 'M17 36Q26 30 35 36',
  3: 'M17 34H35',
  4: 'M17 32Q26 38 35 32',
  5: 'M16 30Q26 44 36 30',
};

/** Tapping the selected face clears the mood. */
export function MoodField({ control }: CheckInFieldProps) {
  const colors = useColors();
  const { value, onChange } = useController({ control, name: 'mood' }).field;
  return (
    <Section
      title="Mood"
      detail={value === null ? 'Optional' : MOOD_LABELS[value]}
    >
      <View style={styles.faces}>
        {MOODS.map((mood) => {
          const isSelected = mood === value;
          return (
            <Touchable
              key={mood}
              label={MOOD_LABELS[mood]}
              isSelected={isSelected}
              onPress={() => onChange(isSelected ? null : mood)}
            >
              <Svg width={52} height={52} aria-hidden>
                <Circle
                  cx={26}
                  cy={26}
                  r={26}
                  fill={isSelected ? colors.brand : colors.mutedSurface}
                />
                <Path
                  d={EYES_PATH + MOUTH_PATHS[mood]}
                  fill="none"
                  stroke={isSelected ? colors.onBrand : colors.softText}
                  strokeWidth={2.5}
                  strokeLinecap="round"
                />
              </Svg>
            </Touchable>
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  faces: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    maxWidth: 400,
  },
});
