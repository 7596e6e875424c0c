import * as v from 'valibot';

export const MAX_NOTE_LENGTH = 200;
export const MAX_NAME_LENGTH = 60;

/** Trims, drops NUL (SQLite ends a string there) and limits the length to `maxLength`. */
export function createTextSchema(maxLength: number) {
  return v.pipe(
    v.string(),
    v.transform((text) => text.replaceAll('\0', '').trim()),
    v.maxLength(maxLength, `Use ${maxLength} characters or fewer.`),
  );
}

export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);

export const medNameSchema = v.pipe(
  createTextSchema(MAX_NAME_LENGTH),
  v.nonEmpty('Enter the name of your medicine.'),
);
