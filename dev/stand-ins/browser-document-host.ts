import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentHost } from './fake-documents';

const PRINT_FRAME_ID = 'print-frame';

export const browserDocumentHost: DocumentHost = {
  saveFile({ name, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  async chooseFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file
      ? { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) }
      : null;
  },

  printHtml(html) {
    document.getElementById(PRINT_FRAME_ID)?.remove();
    const frame = document.createElement('iframe');
    frame.id = PRINT_FRAME_ID;
    frame.hidden = true;
    frame.srcdoc = html;
    frame.onload = () => frame.contentWindow?.print();
    document.body.append(frame);
  },
};
