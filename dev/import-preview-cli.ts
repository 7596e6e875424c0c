import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';

import { buildImportPreview } from './import-preview';

async function printPreview(filePath: string | undefined): Promise<void> {
  if (!filePath) throw new Error('Usage: npm run -s import:preview -- FILE');
  const bytes = await readFile(resolve(process.env.INIT_CWD ?? '', filePath));
  console.log(
    JSON.stringify(await buildImportPreview(bytes, Date.now()), null, 2),
  );
}

printPreview(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
