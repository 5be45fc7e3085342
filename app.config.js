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
    adaptiveIcon: {
      foregroundImage: resolveAsset('adaptive-icon.png'),
      monochromeImage: resolveAsset('adaptive-icon.png'),
      backgroundColor: '#146C3A',
    },
  },
  plugins: [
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
  ],
};
