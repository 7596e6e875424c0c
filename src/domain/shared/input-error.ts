/** A file or passphrase that cannot be used. `message` is written for the user. */
export class InputError extends Error {}

/** The user-facing message of an InputError, or `fallback` for any other error. */
export function describeError(error: unknown, fallback: string): string {
  return error instanceof InputError ? error.message : fallback;
}
