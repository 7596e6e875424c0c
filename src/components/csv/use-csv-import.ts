import { useState } from 'react';

import {
  useLongTask,
  type ProgressReporter,
} from '@/components/shared/use-long-task';
import { CSV_MESSAGES, MAX_CSV_BYTE_COUNT } from '@/domain/csv/csv-table';
import {
  openCsv,
  readCsvContents,
  type CsvAnswers,
  type CsvContents,
  type CsvFile,
} from '@/domain/csv/import-csv';
import { selectNewEntries } from '@/domain/csv/merge-entries';
import type { EntryTables } from '@/domain/logbook/entries';
import { InputError } from '@/domain/shared/input-error';
import { useRuntime } from '@/state/views/use-runtime';

/** `preview` is set once every question has an answer. */
type ImportDraft = Readonly<{
  fileName: string;
  file: CsvFile;
  answers: CsvAnswers;
  preview?: Readonly<{ contents: CsvContents; newEntries: EntryTables }>;
}>;

async function reportProgressAndYield(
  reportProgress: ProgressReporter,
  fraction: number,
): Promise<void> {
  reportProgress(fraction);
  await new Promise((resolve) => setTimeout(resolve, 0));
}

/** Picks and reads a file. It writes nothing. */
export function useCsvImport() {
  const { services, store } = useRuntime();
  const task = useLongTask(
    'That did not work, and nothing was imported. Try again.',
  );
  const [draft, setDraft] = useState<ImportDraft | null>(null);

  async function readDraft(
    { fileName, file, answers }: ImportDraft,
    reportProgress: ProgressReporter,
  ): Promise<void> {
    setDraft({ fileName, file, answers });
    if (file.questions.some(({ kind }) => answers[kind] === undefined)) return;
    const { logbook } = store.getState();
    const context = {
      regimens: logbook.regimens,
      now: services.clock.now(),
      createId: services.random.createId,
    };
    const contents = await readCsvContents(file, answers, context, (fraction) =>
      reportProgressAndYield(reportProgress, fraction),
    );
    setDraft({
      fileName,
      file,
      answers,
      preview: {
        contents,
        newEntries: selectNewEntries(logbook, contents.entries),
      },
    });
  }

  function pickFile(): Promise<void> {
    return task.runTask(async (reportProgress) => {
      const result = await services.files.pickFile(MAX_CSV_BYTE_COUNT);
      if (result.status === 'cancelled') return;
      setDraft(null);
      if (result.status === 'too-large')
        throw new InputError(CSV_MESSAGES.tooLarge);
      await reportProgressAndYield(reportProgress, 0);
      await readDraft(
        { fileName: result.name, file: openCsv(result.bytes), answers: {} },
        reportProgress,
      );
    });
  }

  function changeAnswers(answers: CsvAnswers): void {
    if (draft)
      void task.runTask((reportProgress) =>
        readDraft({ ...draft, answers }, reportProgress),
      );
  }

  return { task, draft, pickFile, changeAnswers };
}
