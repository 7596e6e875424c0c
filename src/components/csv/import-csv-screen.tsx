import { useNavigation } from 'expo-router';

import { closeScreen } from '@/components/navigation/close-screen';
import { LongTaskFooter } from '@/components/shared/long-task-footer';
import { useActions } from '@/components/shared/use-actions';
import { countEntries } from '@/domain/logbook/entries';
import { formatCount } from '@/domain/shared/text';
import { importEntries } from '@/state/actions/entry-actions';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/row-group';
import { Screen } from '@/ui/screen';

import { CsvPreview } from './csv-preview';
import { CsvQuestions } from './csv-questions';
import { useCsvImport } from './use-csv-import';

/** Long enough to look at History before deciding. */
const UNDO_DURATION_MS = 30_000;

export function ImportCsvScreen() {
  const navigation = useNavigation();
  const { saveWithUndo } = useActions();
  const { task, draft, pickFile, changeAnswers } = useCsvImport();
  const preview = draft?.preview;
  const newCount = preview ? countEntries(preview.newEntries) : 0;
  const countText = formatCount(newCount, 'entry', 'entries');

  // The screen can be closing already: after a first tap, or because the user went back during the write.
  async function saveEntries(): Promise<void> {
    if (!preview || !navigation.isFocused()) return;
    await saveWithUndo(
      importEntries(preview.contents.entries),
      `${countText} imported`,
      UNDO_DURATION_MS,
    );
    if (navigation.isFocused()) closeScreen();
  }

  return (
    <Screen
      title="Import CSV"
      onBack={closeScreen}
      footer={
        <LongTaskFooter task={task} progressLabel="Reading">
          {newCount > 0 && (
            <Button
              label={`Import ${countText}`}
              isBusy={task.isRunning}
              onPress={() => task.runTask(saveEntries)}
            />
          )}
          {!draft && <Button label="Choose file" onPress={pickFile} />}
        </LongTaskFooter>
      }
    >
      {draft ? (
        <>
          <RowGroup>
            <ListRow
              icon="file"
              title={draft.fileName}
              detail="Choose another file"
              onPress={pickFile}
            />
          </RowGroup>
          <CsvQuestions
            questions={draft.file.questions}
            answers={draft.answers}
            onChange={changeAnswers}
          />
          {preview && <CsvPreview {...preview} />}
        </>
      ) : (
        <EmptyState
          icon="file-plus"
          title="Bring your history"
          message="Choose a CSV file from Shotsy, your scale’s app or your own spreadsheet. It needs a date column, and doses, weights or side effects. You see a preview first, and nothing you have is replaced."
        />
      )}
    </Screen>
  );
}
