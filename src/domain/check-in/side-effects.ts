import type { Mood, Severity, SideEffect } from '@/domain/logbook/logbook';
import { capitalizeFirst } from '@/domain/shared/text';

export const STANDARD_EFFECT_TYPES: readonly string[] = [
  'nausea',
  'vomiting',
  'diarrhea',
  'constipation',
  'fatigue',
  'headache',
  'reduced appetite',
  'injection-site reaction',
];

export const SEVERITIES = [1, 2, 3] as const satisfies readonly Severity[];

export const SEVERITY_LABELS: Readonly<Record<Severity, string>> = {
  1: 'Mild',
  2: 'Moderate',
  3: 'Severe',
};

export const MOODS = [1, 2, 3, 4, 5] as const satisfies readonly Mood[];

export const MOOD_LABELS: Readonly<Record<Mood, string>> = {
  1: 'Very low',
  2: 'Low',
  3: 'Okay',
  4: 'Good',
  5: 'Very good',
};

/** Effect types that differ only in letter case are the same effect. */
export function getEffectKey(type: string): string {
  return type.toLowerCase();
}

export function formatEffectType(type: string): string {
  return capitalizeFirst(type);
}

/** "Nausea (moderate), Fatigue (mild)" or "No side effects". */
export function formatEffects(effects: readonly SideEffect[]): string {
  if (effects.length === 0) return 'No side effects';
  return effects
    .map(
      ({ type, severity }) =>
        `${formatEffectType(type)} (${SEVERITY_LABELS[severity].toLowerCase()})`,
    )
    .join(', ');
}

/** One effect per type, in first-seen order, with its highest severity. */
export function mergeEffects(effects: readonly SideEffect[]): SideEffect[] {
  const effectByKey = new Map<string, SideEffect>();
  for (const effect of effects) {
    const key = getEffectKey(effect.type);
    if (effect.severity > (effectByKey.get(key)?.severity ?? 0))
      effectByKey.set(key, effect);
  }
  return [...effectByKey.values()];
}
