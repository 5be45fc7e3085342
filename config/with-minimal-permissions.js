// Removes what the libraries' defaults add and Dayleaf does not use.
const { withAndroidManifest, withEntitlementsPlist } = require('expo/config-plugins');

const WRITE_STORAGE = 'android.permission.WRITE_EXTERNAL_STORAGE';

/** @type {import('expo/config-plugins').ConfigPlugin} */
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (result) => {
    // Reminders are local, but expo-notifications always adds this.
    delete result.modResults['aps-environment'];
    return result;
  });
}

/** @type {import('expo/config-plugins').ConfigPlugin} */
function withStoragePermissionUpToAndroid9(config) {
  return withAndroidManifest(config, (result) => {
    const { manifest } = result.modResults;
    // expo-image-picker needs it to open the camera on Android 8 and 9, and on no later version.
    manifest['uses-permission'] = [
      ...manifest['uses-permission'].filter(({ $ }) => $['android:name'] !== WRITE_STORAGE),
      {
        $: {
          'android:name': WRITE_STORAGE,
          'android:maxSdkVersion': '28',
          'tools:replace': 'android:maxSdkVersion',
        },
      },
    ];
    return result;
  });
}

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = (config) => withStoragePermissionUpToAndroid9(withoutPushEntitlement(config));
