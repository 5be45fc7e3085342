const path = require('node:path');

const { version } = require('./package.json');

// Absolute, so that dev/, a second project root, finds the same files.
const resolveAsset = (name) => path.join(__dirname, 'assets', name);

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Dayleaf',
  slug: 'dayleaf',
  scheme: 'dayleaf',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: resolveAsset('icon.png'),
  ios: { bundleIdentifier: 'app.dayleaf.journal' },
  android: {
    package: 'app.dayleaf.journal',
    // The cached journal includes health data, which stays out of the phone's cloud backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: resolveAsset('adaptive-icon.png'),
      monochromeImage: resolveAsset('adaptive-icon.png'),
      backgroundColor: '#146C3A',
    },
    permissions: ['STEPS', 'SLEEP', 'EXERCISE', 'DISTANCE', 'ACTIVE_CALORIES_BURNED'].map(
      (type) => `android.permission.health.READ_${type}`,
    ),
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.ACCESS_WIFI_STATE',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    // Listed first, because plugins modify the native files in reverse order.
    require.resolve('./config/with-minimal-permissions'),
    [
      'expo-splash-screen',
      {
        image: resolveAsset('splash-icon.png'),
        imageWidth: 112,
        backgroundColor: '#F6FAF6',
        dark: { image: resolveAsset('splash-icon.png'), backgroundColor: '#0E1511' },
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Dayleaf uses the camera when you photograph a plate to estimate it.',
        photosPermission: 'Dayleaf sees only the photo that you choose to add to your journal.',
        microphonePermission: false,
      },
    ],
    ['expo-sensors', { motionPermission: 'Dayleaf counts your steps to show them in your day.' }],
    ['expo-notifications', { icon: resolveAsset('notification-icon.png'), color: '#146C3A' }],
    [
      '@kingstinct/react-native-healthkit',
      {
        background: false,
        NSHealthShareUsageDescription:
          'Dayleaf reads your workouts, sleep and steps to show them in your day.',
        // The App Store refuses a HealthKit app without this text, even one that only reads.
        NSHealthUpdateUsageDescription: 'Dayleaf never writes anything to Health.',
      },
    ],
    'react-native-health-connect',
    // Health Connect needs Android 8.
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
  ],
};
