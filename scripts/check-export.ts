import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const EXPORT_DIRECTORY = 'dist';

/** The same Android export of an entry that only imports the libraries: see docs/performance.md. */
const LIBRARY_BYTECODE_BYTE_COUNT = 4_315_896;
const MAX_BYTECODE_RATIO = 1.15;

const EXPECTED_FONTS = [
  '@expo-google-fonts/figtree/400Regular/Figtree_400Regular.ttf',
  '@expo-google-fonts/figtree/700Bold/Figtree_700Bold.ttf',
  '@expo-google-fonts/figtree/800ExtraBold/Figtree_800ExtraBold.ttf',
  '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Feather.ttf',
];

type PlatformMetadata = {
  bundle: string;
  assets: { path: string; ext: string }[];
};

function readExportedJson(path: string) {
  return JSON.parse(readFileSync(join(EXPORT_DIRECTORY, path), 'utf8'));
}

/** An exported asset is named by the MD5 of its contents. */
function toAssetPath(modulePath: string): string {
  return `assets/${createHash('md5')
    .update(readFileSync(join('node_modules', modulePath)))
    .digest('hex')}`;
}

function checkPlatform(platform: 'ios' | 'android'): void {
  const { bundle, assets }: PlatformMetadata =
    readExportedJson('metadata.json').fileMetadata[platform];

  const sources: string[] = readExportedJson(`${bundle}.map`).sources;
  const ownSources = sources.filter(
    (source) => !source.includes('node_modules'),
  );
  assert.ok(
    ownSources.some((source) => source.endsWith('expo-push-gateway.ts')),
    `${platform}: the source map lacks the real adapters`,
  );
  assert.deepEqual(
    ownSources.filter((source) =>
      /(^|\/)(dev|test|e2e|bench|__tests__)\//.test(source),
    ),
    [],
  );

  const fontPaths = assets
    .filter(({ ext }) => ext === 'ttf' || ext === 'otf')
    .map(({ path }) => path);
  assert.deepEqual(
    fontPaths.sort(),
    EXPECTED_FONTS.map(toAssetPath).sort(),
    `${platform}: the exported fonts differ from EXPECTED_FONTS`,
  );

  const byteCount = statSync(join(EXPORT_DIRECTORY, bundle)).size;
  console.log(
    `${platform}: ${byteCount} bytes, ${ownSources.length} own sources, none from dev/ or test/`,
  );
  if (platform === 'android') {
    const ratio = byteCount / LIBRARY_BYTECODE_BYTE_COUNT;
    assert.ok(
      ratio <= MAX_BYTECODE_RATIO,
      `android: bytecode ratio ${ratio.toFixed(3)} exceeds ${MAX_BYTECODE_RATIO}`,
    );
  }
}

checkPlatform('ios');
checkPlatform('android');
