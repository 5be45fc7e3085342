import { registerRootComponent } from 'expo';
import { Linking } from 'react-native';

import { createApp } from '@/app/create-app';
import { getApiUrl } from '@/constants/config';
import { netInfoConnectivity } from '@/services/device/connectivity';
import { devicePhotoSource } from '@/services/device/photo-source';
import { runtimeServices } from '@/services/device/runtime-services';
import { secureTokenStore } from '@/services/device/token-store';

registerRootComponent(
  createApp({
    ...runtimeServices,
    apiUrl: getApiUrl(),
    tokenStore: secureTokenStore,
    connectivity: netInfoConnectivity,
    photoSource: devicePhotoSource,
    openSystemSettings: () => Linking.openSettings(),
  }),
);
