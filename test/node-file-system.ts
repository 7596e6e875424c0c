import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

// The part of expo-file-system that the app uses, on a real temporary directory.
// As in the library, `text`, `bytes` and `move` are asynchronous, `delete` throws
// for a missing file and `move` refuses an existing destination.

const rootDirectory = join(tmpdir(), `sennight-files-${process.pid}`);

export const Paths = {
  cache: join(rootDirectory, 'cache'),
  document: join(rootDirectory, 'document'),
};

/** Gives each test of the calling file empty directories. */
export function registerFileSystemHooks(): void {
  beforeEach(() =>
    Object.values(Paths).forEach((path) =>
      fs.mkdirSync(path, { recursive: true }),
    ),
  );
  afterEach(() => fs.rmSync(rootDirectory, { recursive: true }));
}

class FileSystemEntry {
  uri: string;

  constructor(...segments: (string | FileSystemEntry)[]) {
    this.uri = join(
      ...segments.map((segment) =>
        typeof segment === 'string' ? segment : segment.uri,
      ),
    );
  }

  get exists() {
    return fs.existsSync(this.uri);
  }
}

export class File extends FileSystemEntry {
  get size() {
    return fs.statSync(this.uri).size;
  }

  get lastModified() {
    return fs.statSync(this.uri).mtimeMs;
  }

  write = (text: string) => fs.writeFileSync(this.uri, text);
  delete = () => fs.rmSync(this.uri);
  text = () => fs.promises.readFile(this.uri, 'utf8');
  bytes = async () => new Uint8Array(await fs.promises.readFile(this.uri));

  async move(destination: File) {
    await fs.promises.copyFile(
      this.uri,
      destination.uri,
      fs.constants.COPYFILE_EXCL,
    );
    this.delete();
    this.uri = destination.uri;
  }
}

export class Directory extends FileSystemEntry {
  create = ({ idempotent = false } = {}) =>
    fs.mkdirSync(this.uri, { recursive: idempotent });
  list = () => fs.readdirSync(this.uri).map((name) => new File(this, name));
}
