// The native projects' configuration. APP_VARIANT=development builds the development client.
const { version } = require('./package.json');

const isDevelopment = process.env.APP_VARIANT === 'development';
const applicationId = isDevelopment ? 'app.underpaint.dev' : 'app.underpaint';

const PHOTOS_PERMISSION_TEXT =
  'Choose a painting or a reference photo to study. Your pictures stay on this device.';

// Libraries and the project template declare these, so leaving them out is not enough.
const UNUSED_ANDROID_PERMISSIONS = [
  'ACCESS_MEDIA_LOCATION',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_AUDIO',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VIDEO',
  'READ_MEDIA_VISUAL_USER_SELECTED',
  'RECORD_AUDIO',
];
const DEVELOPMENT_ANDROID_PERMISSIONS = ['INTERNET', 'SYSTEM_ALERT_WINDOW'];

const blockedPermissions = [
  ...UNUSED_ANDROID_PERMISSIONS,
  ...(isDevelopment ? [] : DEVELOPMENT_ANDROID_PERMISSIONS),
].map((name) => `android.permission.${name}`);

module.exports = {
  name: 'Underpaint',
  slug: 'underpaint',
  version,
  platforms: ['ios', 'android'],
  // Tablets rotate: iPads through `supportsTablet`, Android ones in src/services/orientation.js.
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: applicationId,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: applicationId,
    allowBackup: false,
    blockedPermissions,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#1F2328',
    },
  },
  plugins: [
    ['expo-dev-client', { addGeneratedScheme: isDevelopment }],
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Photograph a subject or your own canvas to study its values and colors. The photo stays on this device.',
        photosPermission: PHOTOS_PERMISSION_TEXT,
        microphonePermission: false,
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission: PHOTOS_PERMISSION_TEXT,
        savePhotosPermission: 'Save a study to your photos, to print it or keep it by the easel.',
        preventAutomaticLimitedAccessAlert: true,
        granularPermissions: [],
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: '#F6F7F9' },
    ],
    './plugins/withAndroidBackupExclusion',
    './plugins/withIosBackupExclusion',
  ],
};
