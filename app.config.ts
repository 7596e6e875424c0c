import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import blockedPermissions from './plugins/blocked-android-permissions.json';

const APPLICATION_ID = 'app.sennight.logbook';
const BRAND_COLOR = '#1F5F5B';
const WIDGET = { name: 'Countdown', description: 'Your weekly countdown.' };

const config: ExpoConfig = {
  name: 'Sennight',
  slug: 'sennight',
  scheme: 'sennight',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    permissions: [
      'android.permission.health.READ_WEIGHT',
      'android.permission.health.READ_STEPS',
      'android.permission.health.READ_HEALTH_DATA_HISTORY',
    ],
    blockedPermissions: Object.values(blockedPermissions).flat(),
  },
  plugins: [
    './plugins/without-push-capabilities.ts',
    './plugins/without-android-backup.ts',
    './plugins/with-debug-internet.ts',
    ['expo-router', { sitemap: false }],
    'expo-sqlite',
    'expo-localization',
    '@react-native-community/datetimepicker',
    // Health Connect needs Android 8.
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 200,
        backgroundColor: '#F8F5EE',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#111A19' },
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: BRAND_COLOR },
    ],
    [
      'expo-local-authentication',
      { faceIDPermission: 'Sennight uses Face ID to unlock your logbook.' },
    ],
    [
      'react-native-health',
      {
        healthSharePermission:
          'Sennight reads your weight and steps to show them in your logbook. They stay on this phone.',
        healthUpdatePermission: 'Sennight never writes to Apple Health.',
      },
    ],
    'react-native-health-connect',
    [
      'expo-widgets',
      {
        widgets: [
          {
            ...WIDGET,
            displayName: 'Sennight',
            ios: { supportedFamilies: ['systemSmall'] },
          },
        ],
      },
    ],
    [
      'react-native-android-widget',
      {
        widgets: [
          {
            ...WIDGET,
            label: 'Sennight',
            minWidth: '130dp',
            minHeight: '130dp',
            targetCellWidth: 2,
            targetCellHeight: 2,
            resizeMode: 'horizontal|vertical',
            // Android's shortest period.
            updatePeriodMillis: 30 * 60 * 1000,
          },
        ],
      },
    ],
  ],
};

export default config;
