import { Directory, File, Paths } from 'expo-file-system';

import type { Instant } from '@/domain/time/local-date';

const SHARED_DIRECTORY = 'Shared';

/** expo-print and expo-document-picker write to the last two. */
const TEMPORARY_DIRECTORIES = [SHARED_DIRECTORY, 'Print', 'DocumentPicker'];

/**
 * A free path for a file to share. The file outlives the share sheet, because on
 * Android the receiving app reads it later.
 */
export function prepareSharedFile(name: string): File {
  const directory = new Directory(Paths.cache, SHARED_DIRECTORY);
  directory.create({ idempotent: true });
  const file = new File(directory, name);
  if (file.exists) file.delete();
  return file;
}

export async function deleteTemporaryFiles(
  modifiedBefore: Instant,
): Promise<void> {
  const directories = TEMPORARY_DIRECTORIES.map(
    (name) => new Directory(Paths.cache, name),
  );
  for (const entry of directories.flatMap((directory) =>
    directory.exists ? directory.list() : [],
  )) {
    if (entry instanceof File && (entry.lastModified ?? 0) < modifiedBefore)
      entry.delete();
  }
}
