import { useDateFormatter } from '@/components/shared/use-services';
import { findDateSpan, formatEntryCounts } from '@/domain/logbook/entries';
import { isSetUp, type Logbook } from '@/domain/logbook/logbook';
import { formatCount } from '@/domain/shared/text';
import { toLocalDate } from '@/domain/time/local-date';
import type { TransferContents } from '@/domain/transfer/payload';
import { Notice } from '@/ui/notice';

type RestorePreviewProps = Readonly<{
  contents: TransferContents;
  currentLogbook: Logbook | 'unreadable';
}>;

export function RestorePreview({
  contents,
  currentLogbook,
}: RestorePreviewProps) {
  const { formatDate, formatDateRange } = useDateFormatter();

  function describeLogbook(logbook: Logbook): string {
    const span = findDateSpan(logbook);
    const counts = `${formatEntryCounts(logbook)}, ${formatCount(logbook.regimens.length, 'dose period')}, ${formatCount(logbook.pens.length, 'pen')} and settings.`;
    return span ? `${counts}\n${formatDateRange(span)}` : counts;
  }

  return (
    <>
      <Notice
        icon="download"
        title={`In the file of ${formatDate(toLocalDate(contents.exportedAt))}`}
        message={describeLogbook(contents.logbook)}
      />
      {(currentLogbook === 'unreadable' || isSetUp(currentLogbook)) && (
        <Notice
          tone="warning"
          icon="alert-triangle"
          title="It replaces, with no undo"
          message={
            currentLogbook === 'unreadable'
              ? 'The logbook on this phone that did not open.'
              : describeLogbook(currentLogbook)
          }
        />
      )}
    </>
  );
}
