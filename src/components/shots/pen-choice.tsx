import { useState } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import { toMicrograms } from '@/domain/dose/dose-rules';
import type { Shot } from '@/domain/logbook/logbook';
import { parseDecimal } from '@/domain/shared/decimal';
import { findMatchingPen } from '@/domain/supplies/supplies';
import { useIsPro, usePenSupplies } from '@/state/views/pro-views';
import { Chip } from '@/ui/chip';
import { Section } from '@/ui/section';
import { WrapRow } from '@/ui/wrap-row';

import type { ShotFormInput, ShotFormOutput } from './shot-form-schema';

/** Until the user chooses, a new shot takes the pen that matches the typed dose, if there is one. */
export function usePenChoice(
  control: Control<ShotFormInput, unknown, ShotFormOutput>,
  editedShot: Shot | undefined,
) {
  const isPro = useIsPro();
  const pens = usePenSupplies().filter(
    (pen) => isPro && (pen.dosesLeft > 0 || pen.id === editedShot?.penId),
  );
  const [medName, doseText] = useWatch({
    control,
    name: ['medName', 'doseMcg'],
  });
  const [chosenPenId, choosePen] = useState(editedShot?.penId);
  const matchingPenId =
    findMatchingPen(pens, {
      medName,
      doseMcg: toMicrograms(parseDecimal(doseText)),
    })?.id ?? null;
  return {
    pens,
    penId: chosenPenId === undefined ? matchingPenId : chosenPenId,
    choosePen,
  };
}

export function PenChoice({
  pens,
  penId,
  choosePen,
}: ReturnType<typeof usePenChoice>) {
  if (pens.length === 0) return null;
  return (
    <Section title="From pen">
      <WrapRow>
        {pens.map(({ id, label, dosesLeft }) => (
          <Chip
            key={id}
            label={`${label} · ${dosesLeft} left`}
            isSelected={id === penId}
            onPress={() => choosePen(id)}
          />
        ))}
        <Chip
          label="No pen"
          isSelected={penId === null}
          onPress={() => choosePen(null)}
        />
      </WrapRow>
    </Section>
  );
}
