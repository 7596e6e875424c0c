import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { Printer } from '@/domain/ports/printer';

import { prepareSharedFile } from './temporary-files';

export const expoPrinter: Printer = {
  async sharePdf({ html, fileName, pageSize }) {
    // `textZoom` keeps Android's system font size from changing the page layout.
    const { uri } = await printToFileAsync({
      html,
      ...pageSize,
      textZoom: 100,
    });
    const namedFile = prepareSharedFile(fileName);
    await new File(uri).move(namedFile);
    await shareAsync(namedFile.uri, { mimeType: 'application/pdf' });
  },
};
