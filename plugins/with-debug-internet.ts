import { join } from 'node:path';

import {
  AndroidConfig,
  withDangerousMod,
  type ConfigPlugin,
} from 'expo/config-plugins';

/** The main manifest blocks INTERNET. Debug builds get it back, to reach Metro. */
const withDebugInternet: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      for (const buildType of ['debug', 'debugOptimized']) {
        const path = join(
          mod.modRequest.platformProjectRoot,
          'app/src',
          buildType,
          'AndroidManifest.xml',
        );
        const manifest =
          await AndroidConfig.Manifest.readAndroidManifestAsync(path);
        AndroidConfig.Permissions.ensurePermission(
          manifest,
          'android.permission.INTERNET',
        );
        await AndroidConfig.Manifest.writeAndroidManifestAsync(path, manifest);
      }
      return mod;
    },
  ]);

export default withDebugInternet;
