import { useMemo } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { listCustomEffectTypes } from '@/domain/check-in/custom-effects';
import {
  formatEffectType,
  SEVERITIES,
  SEVERITY_LABELS,
  STANDARD_EFFECT_TYPES,
} from '@/domain/check-in/side-effects';
import type { Severity } from '@/domain/logbook/logbook';
import { equalsIgnoringCase } from '@/domain/shared/text';
import { useTable } from '@/state/views/logbook-views';
import { Card } from '@/ui/card';
import { Chip } from '@/ui/chip';
import { Section } from '@/ui/section';
import { SegmentedControl } from '@/ui/segmented-control';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { spacing } from '@/ui/theme';
import { WrapRow } from '@/ui/wrap-row';

import type { CheckInFieldProps } from './use-check-in-form';

const SEVERITY_SEGMENTS = SEVERITIES.map((value) => ({
  value,
  label: SEVERITY_LABELS[value],
}));
const INITIAL_SEVERITY: Severity = 1;

export function EffectsField({ control }: CheckInFieldProps) {
  const checkIns = useTable('checkIns');
  const { value: effects, onChange: setEffects } = useController({
    control,
    name: 'effects',
  }).field;
  const { value: other, onChange: setOther } = useController({
    control,
    name: 'other',
  }).field;
  const otherError = control.getFieldState(
    'other.type',
    useFormState({ control }),
  ).error;

  const offeredTypes = useMemo(
    () => [...STANDARD_EFFECT_TYPES, ...listCustomEffectTypes(checkIns)],
    [checkIns],
  );
  const olderTypes = effects
    .map(({ type }) => type)
    .filter(
      (type) =>
        !offeredTypes.some((offered) => equalsIgnoringCase(offered, type)),
    );

  function renderChip(type: string) {
    const otherEffects = effects.filter(
      (effect) => !equalsIgnoringCase(effect.type, type),
    );
    const isSelected = otherEffects.length < effects.length;
    return (
      <Chip
        key={type}
        label={formatEffectType(type)}
        isSelected={isSelected}
        onPress={() =>
          setEffects(
            isSelected
              ? otherEffects
              : [...effects, { type, severity: INITIAL_SEVERITY }],
          )
        }
      />
    );
  }

  function setSeverity(type: string, severity: Severity): void {
    setEffects(
      effects.map((effect) =>
        effect.type === type ? { type, severity } : effect,
      ),
    );
  }

  return (
    <Section title="Side effects">
      <WrapRow>
        {[...offeredTypes, ...olderTypes].map(renderChip)}
        <Chip
          label="Other"
          isSelected={other !== null}
          onPress={() =>
            setOther(other ? null : { type: '', severity: INITIAL_SEVERITY })
          }
        />
      </WrapRow>
      {(effects.length > 0 || other) && (
        <Card style={styles.card}>
          {effects.map(({ type, severity }) => (
            <View key={type} style={styles.effect}>
              <Text variant="label">{formatEffectType(type)}</Text>
              <SegmentedControl
                label={`Severity of ${type}`}
                segments={SEVERITY_SEGMENTS}
                value={severity}
                onChange={(value) => setSeverity(type, value)}
              />
            </View>
          ))}
          {other && (
            <View style={styles.effect}>
              <TextField
                label="Other side effect"
                autoFocus
                value={other.type}
                onChangeText={(type) => setOther({ ...other, type })}
                error={otherError?.message}
              />
              <SegmentedControl
                label="Its severity"
                segments={SEVERITY_SEGMENTS}
                value={other.severity}
                onChange={(severity) => setOther({ ...other, severity })}
              />
            </View>
          )}
        </Card>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.xs },
  effect: { gap: spacing.sm },
});
