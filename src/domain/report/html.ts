const ENTITIES: Readonly<Record<string, string>> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** Trusted markup. Only `buildHtml` creates it. */
export type Html = Readonly<{ markup: string }>;

type Interpolation = string | number | Html | readonly Html[];

function serializeValue(value: Interpolation): string {
  if (typeof value === 'number') return String(Math.round(value * 10) / 10);
  if (typeof value === 'string')
    return value.replace(/[&<>"']/g, (character) => ENTITIES[character] ?? '');
  return 'markup' in value ? value.markup : value.map(serializeValue).join('');
}

/** A template tag that escapes every interpolated string, so that users' text stays text. */
export function buildHtml(
  literals: TemplateStringsArray,
  ...values: readonly Interpolation[]
): Html {
  return {
    markup: literals
      .map((literal, index) => literal + serializeValue(values[index] ?? ''))
      .join(''),
  };
}
