import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileGateway } from '@/domain/ports/file-gateway';

import { deleteTemporaryFiles, prepareSharedFile } from './temporary-files';

export const expoFileGateway: FileGateway = {
  deleteTemporaryFiles,

  async shareTextFile({ name, mimeType, text }) {
    const file = prepareSharedFile(name);
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  async pickFile(maxByteCount) {
    // Any type: a file that arrived by mail or chat is often application/octet-stream.
    const asset = (
      await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true })
    ).assets?.[0];
    if (!asset) return { status: 'cancelled' };
    const cachedCopy = new File(asset.uri);
    try {
      if (cachedCopy.size > maxByteCount) return { status: 'too-large' };
      return {
        status: 'picked',
        name: asset.name,
        bytes: await cachedCopy.bytes(),
      };
    } finally {
      if (cachedCopy.exists) cachedCopy.delete();
    }
  },
};
