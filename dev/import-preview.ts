import { openCsv, readCsvContents } from '@/domain/csv/import-csv';
import { MCG_PER_MG } from '@/domain/dose/dose-format';
import { toRecordedDateTime } from '@/domain/time/entry-time';

/** The import screen's preview as plain JSON. Throws InputError for a refused file. */
export async function buildImportPreview(bytes: Uint8Array, now: number) {
  const file = openCsv(bytes);
  const questions = file.questions.map(({ kind }) => kind);
  if (questions.length > 0)
    return {
      shots: [],
      weights: [],
      checkIns: [],
      skippedLines: [],
      questions,
    };

  let idCount = 0;
  const createId = () => String(idCount++).padStart(9, '0');
  const { entries, skippedLines, unusedColumns, remarks } =
    await readCsvContents(file, {}, { regimens: [], now, createId });
  return {
    shots: entries.shots.map(
      ({ takenAt, utcOffsetMinutes, medName, doseMcg, siteId, note }) => ({
        at: toRecordedDateTime(takenAt, utcOffsetMinutes),
        medName,
        doseMg: doseMcg / MCG_PER_MG,
        siteId,
        note,
      }),
    ),
    weights: entries.weights.map(({ localDate, kg, note }) => ({
      date: localDate,
      kg: Number(kg.toFixed(2)),
      note,
    })),
    checkIns: entries.checkIns.map(({ localDate, effects, mood, note }) => ({
      date: localDate,
      effects,
      mood,
      note,
    })),
    skippedLines: skippedLines.map(({ lineNumber }) => lineNumber),
    skippedReasons: skippedLines.map(({ reason }) => reason),
    unusedColumns,
    remarks,
    questions,
  };
}
