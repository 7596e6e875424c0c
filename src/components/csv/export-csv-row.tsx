import { useSingleFlight } from '@/components/shared/use-single-flight';
import { createCsvFile } from '@/domain/csv/export-csv';
import { useRuntime } from '@/state/views/use-runtime';
import { askConfirmation } from '@/ui/confirm-dialog';
import { ListRow } from '@/ui/list-row';
import { showToast } from '@/ui/toast';

export function ExportCsvRow() {
  const { services, store } = useRuntime();

  const confirmAndExport = useSingleFlight(async () => {
    const isConfirmed = await askConfirmation({
      title: 'This file is not encrypted',
      message:
        'It holds every shot, check-in and weight, with your notes. Anyone who has it can read it.',
      confirmLabel: 'Share the CSV',
    });
    if (!isConfirmed) return;
    const { logbook, today } = store.getState();
    await services.files
      .shareTextFile(createCsvFile(logbook, today))
      .catch(() =>
        showToast('The file could not be created or shared. Try again.'),
      );
  });

  return (
    <ListRow
      icon="grid"
      title="Export CSV"
      detail="For a spreadsheet"
      onPress={confirmAndExport}
    />
  );
}
