import * as v from 'valibot';

import { createTextSchema, MAX_NAME_LENGTH } from '@/domain/logbook/text-rules';

const MAX_DOSES_PER_PEN = 12;

function createDoseCountSchema(minimum: number) {
  const message = `Enter a whole number from ${minimum} to ${MAX_DOSES_PER_PEN}.`;
  return v.pipe(
    v.number(message),
    v.integer(message),
    v.minValue(minimum, message),
    v.maxValue(MAX_DOSES_PER_PEN, message),
  );
}

export const penLabelSchema = v.pipe(
  createTextSchema(MAX_NAME_LENGTH),
  v.nonEmpty('Give it a name you will recognise.'),
);

export const totalDosesSchema = createDoseCountSchema(1);

export const initialDosesUsedSchema = createDoseCountSchema(0);
