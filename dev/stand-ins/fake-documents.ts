import type { FileGateway, TextFile } from '@/domain/ports/file-gateway';
import type { Printer, PrintJob } from '@/domain/ports/printer';

import { createMemoryState } from './state-factory';

/** What takes the place of the share sheet, the file picker and the printer. */
export type DocumentHost = Readonly<{
  saveFile(file: TextFile): void;
  chooseFile(): Promise<Readonly<{ name: string; bytes: Uint8Array }> | null>;
  printHtml(html: string): void;
}>;

type DocumentState = {
  isFailing: boolean;
  sharedFile: TextFile | null;
  printJob: PrintJob | null;
};

/** The state is in memory only, because a file can exceed the quota of localStorage. */
export function createFakeDocuments(host: DocumentHost) {
  const state = createMemoryState<DocumentState>('documents', {
    isFailing: false,
    sharedFile: null,
    printJob: null,
  });

  function throwIfFailing(): void {
    if (state.getState().isFailing)
      throw new Error('File system error: simulated');
  }

  const files: FileGateway = {
    async shareTextFile(sharedFile) {
      throwIfFailing();
      state.setState({ sharedFile });
      host.saveFile(sharedFile);
    },
    async pickFile(maxByteCount) {
      throwIfFailing();
      const file = await host.chooseFile();
      if (!file) return { status: 'cancelled' };
      return file.bytes.length > maxByteCount
        ? { status: 'too-large' }
        : { status: 'picked', ...file };
    },
    async deleteTemporaryFiles(modifiedBefore) {
      if (modifiedBefore === Infinity)
        state.setState({ sharedFile: null, printJob: null });
    },
  };

  const printer: Printer = {
    async sharePdf(printJob) {
      throwIfFailing();
      state.setState({
        printJob,
        sharedFile: {
          name: printJob.fileName,
          mimeType: 'application/pdf',
          text: printJob.html,
        },
      });
      host.printHtml(printJob.html);
    },
  };

  return { files, printer, state };
}
