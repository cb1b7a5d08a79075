import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.pagefold';

/** Expo's template and the libraries' manifests ask for these. The app uses none of them. */
const UNUSED_PERMISSIONS = [
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'WAKE_LOCK',
  'ACCESS_WIFI_STATE',
  'ACCESS_NETWORK_STATE',
  'DOWNLOAD_WITHOUT_NOTIFICATION',
];

const config: ExpoConfig = {
  name: 'Pagefold',
  slug: 'pagefold',
  // Gives development builds a link of their own; otherwise theirs is added to the filter for PDFs.
  scheme: 'pagefold',
  version: '1.0.0',
  platforms: ['ios', 'android', 'web'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'PDF document',
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: ['com.adobe.pdf'],
        },
      ],
      LSSupportsOpeningDocumentsInPlace: false,
      UIFileSharingEnabled: false,
      RCTAsyncStorageExcludeFromBackup: true,
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#4F46E5' },
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
    intentFilters: [
      { action: 'VIEW', category: ['DEFAULT'], data: [{ scheme: 'content', mimeType: 'application/pdf' }] },
    ],
  },
  web: { favicon: './assets/favicon.png', output: 'single' },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#F8FAFC',
        dark: { backgroundColor: '#0F172A' },
      },
    ],
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    '@config-plugins/react-native-pdf',
    'react-native-quick-crypto',
    './plugins/withPrivateStorage',
  ],
};

export default config;
