import type { Regimen } from '@/domain/logbook/logbook';
import type { DateFormatter } from '@/domain/time/date-formatter';
import { addLocalDays } from '@/domain/time/local-date';

import type { Dosage } from './regimens';

export const MCG_PER_MG = 1000;

/** "0.5" or "5": a leading zero, and no trailing zero. */
export function formatDoseAmount(doseMcg: number): string {
  return String(doseMcg / MCG_PER_MG);
}

export function formatDose(doseMcg: number): string {
  return `${formatDoseAmount(doseMcg)} mg`;
}

/** "0.5 mg semaglutide". */
export function formatDosage({ doseMcg, medName }: Dosage): string {
  return `${formatDose(doseMcg)} ${medName}`;
}

/** The text that a form's medicine and dose fields start with. */
export function toDosageInput(dosage: Dosage | undefined) {
  return {
    medName: dosage?.medName ?? '',
    doseMcg: dosage ? formatDoseAmount(dosage.doseMcg) : '',
  };
}

/** Shows the last day that the regimen covers, which is the day before `endedOn`. */
export function formatRegimenPeriod(
  { startedOn, endedOn }: Regimen,
  formatter: DateFormatter,
): string {
  return endedOn === null
    ? `Since ${formatter.formatDate(startedOn)}`
    : formatter.formatDateRange({
        from: startedOn,
        to: addLocalDays(endedOn, -1),
      });
}
