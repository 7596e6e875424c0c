import { execFileSync } from 'node:child_process';
import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { WIDGET_NAME } from '@/infrastructure/widget/widget-name';

const projectDirectory = mkdtempSync(join(tmpdir(), 'sennight-prebuild-'));

function runExpoTool(cwd: string, ...toolArguments: string[]): string {
  return execFileSync('npx', toolArguments, {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

function readGeneratedFile(path: string): string {
  return readFileSync(join(projectDirectory, path), 'utf8');
}

function readManifest(sourceSet = 'main'): string {
  return readGeneratedFile(`android/app/src/${sourceSet}/AndroidManifest.xml`);
}

function listRequestedPermissions(manifest: string): string[] {
  return [
    ...manifest.matchAll(
      /<uses-permission android:name="(?:android\.permission\.)?([^"]+)"\/>/g,
    ),
  ]
    .map(([, name]) => name!)
    .sort();
}

// Prebuild writes the native projects from the config and plugins. It needs no SDK.
beforeAll(() => {
  for (const path of ['app.config.ts', 'package.json', 'assets', 'plugins'])
    cpSync(path, join(projectDirectory, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'));
  runExpoTool(projectDirectory, 'expo', 'prebuild', '--no-install');
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('Android', () => {
  test('requests only the permissions that the app uses', () => {
    expect(listRequestedPermissions(readManifest())).toEqual([
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'health.READ_HEALTH_DATA_HISTORY',
      'health.READ_STEPS',
      'health.READ_WEIGHT',
    ]);
  });

  test('has internet access in debug builds only', () => {
    expect(readManifest()).toContain(
      'android:name="android.permission.INTERNET" tools:node="remove"',
    );
    expect(listRequestedPermissions(readManifest('debug'))).toContain(
      'INTERNET',
    );
  });

  test('switches backup off', () => {
    expect(readManifest()).toContain('android:allowBackup="false"');
  });

  test.each(['cloud-backup', 'device-transfer'])(
    'excludes its files from %s',
    (section) => {
      const rules = new RegExp(`<${section}>(.*)</${section}>`, 's').exec(
        readGeneratedFile(
          'android/app/src/main/res/xml/data_extraction_rules.xml',
        ),
      )?.[1];

      expect(readManifest()).toContain(
        'android:dataExtractionRules="@xml/data_extraction_rules"',
      );
      expect(rules).toMatch(
        /exclude domain="file".*exclude domain="database".*exclude domain="sharedpref"/s,
      );
    },
  );

  test('registers the widget', () => {
    expect(readManifest()).toContain(
      `<receiver android:name=".widget.${WIDGET_NAME}"`,
    );
  });

  test('links the privacy module, and not expo-widgets, which would break the build', () => {
    const linkedModules = runExpoTool(
      '.',
      'expo-modules-autolinking',
      'resolve',
      '--platform',
      'android',
      '--json',
    );

    expect(linkedModules).toContain(
      'app.sennight.privacy.SennightPrivacyModule',
    );
    expect(linkedModules).toContain(
      'app.sennight.privacy.HealthRationalePackage',
    );
    expect(linkedModules).not.toContain('"packageName":"expo-widgets"');
  });
});

describe('iOS', () => {
  test('has the app group and HealthKit entitlements, and none for push', () => {
    expect(
      readGeneratedFile('ios/Sennight/Sennight.entitlements')
        .match(/(?<=<key>)[^<]+/g)
        ?.sort(),
    ).toEqual([
      'com.apple.developer.healthkit',
      'com.apple.developer.healthkit.access',
      'com.apple.security.application-groups',
    ]);
  });

  test('describes only Face ID and Health', () => {
    expect(
      readGeneratedFile('ios/Sennight/Info.plist')
        .match(/NS\w+(?=UsageDescription)/g)
        ?.sort(),
    ).toEqual(['NSFaceID', 'NSHealthShare', 'NSHealthUpdate']);
  });

  test('registers the widget', () => {
    expect(
      readGeneratedFile(`ios/ExpoWidgetsTarget/${WIDGET_NAME}.swift`),
    ).toContain(`struct ${WIDGET_NAME}: Widget`);
  });

  test('links the module that excludes the database from backups', () => {
    expect(
      runExpoTool(
        '.',
        'expo-modules-autolinking',
        'resolve',
        '--platform',
        'apple',
        '--json',
      ),
    ).toContain('SennightPrivacyModule');
  });

  test('builds react-native-health without the removed bridge call', () => {
    expect(
      readFileSync(
        'node_modules/react-native-health/RCTAppleHealthKit/RCTAppleHealthKit.m',
        'utf8',
      ),
    ).not.toContain('setBridge:');
  });
});
