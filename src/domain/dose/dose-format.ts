export const MCG_PER_MG = 1000;

/** "0.5" or "5": a leading zero, and no trailing zero. */
export function formatDoseAmount(doseMcg: number): string {
  return String(doseMcg / MCG_PER_MG);
}

export function formatDose(doseMcg: number): string {
  return `${formatDoseAmount(doseMcg)} mg`;
}
