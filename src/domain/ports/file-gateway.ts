import type { Instant } from '@/domain/time/local-date';

export type TextFile = Readonly<{
  name: string;
  mimeType: string;
  text: string;
}>;

type PickResult =
  | Readonly<{ status: 'cancelled' }>
  | Readonly<{ status: 'too-large' }>
  | Readonly<{ status: 'picked'; name: string; bytes: Uint8Array }>;

export interface FileGateway {
  /** Opens the share sheet. Resolves alike whether the user sent the file or cancelled. */
  shareTextFile(file: TextFile): Promise<void>;
  /** Offers files of any type. A file over `maxByteCount` is not read. */
  pickFile(maxByteCount: number): Promise<PickResult>;
  /** Deletes exports, reports and picked copies last modified before `modifiedBefore`. */
  deleteTemporaryFiles(modifiedBefore: Instant): Promise<void>;
}
