import { useRuntime } from '@/state/views/use-runtime';
import { Button } from '@/ui/button';
import { askConfirmation } from '@/ui/confirm-dialog';
import { showToast } from '@/ui/toast';

export function DeleteAllButton() {
  const { deleteAllData } = useRuntime();

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: 'Delete everything?',
      message:
        'Every entry and setting on this phone is erased, along with the reminder and the widget’s countdown. This cannot be undone, and it does not cancel a subscription.',
      confirmLabel: 'Delete everything',
      kind: 'destructive',
    });
    if (!isConfirmed) return;
    try {
      await deleteAllData();
      showToast('All data deleted');
    } catch {
      showToast('Your data could not be deleted. Try again.');
    }
  }

  return (
    <Button
      label="Delete all data"
      variant="destructive"
      icon="trash-2"
      onPress={confirmAndDelete}
    />
  );
}
