const DECIMAL_PATTERN = /^(\d+([.,]\d*)?|[.,]\d+)$/;

export const DECIMAL_FORMAT_MESSAGE =
  'Use digits with at most one dot or comma.';

/** Parses an unsigned decimal with a dot or a comma. Returns NaN for anything else. */
export function parseDecimal(text: string): number {
  const trimmed = text.trim();
  return DECIMAL_PATTERN.test(trimmed)
    ? Number(trimmed.replace(',', '.'))
    : NaN;
}
