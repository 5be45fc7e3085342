import { createApp } from '@/app/create-app';
import { getApiUrl } from '@/constants/config';
import { runtimeServices } from '@/services/device/runtime-services';
import { registerRootComponent } from 'expo';

import { browserConnectivity } from '@/dev/browser-connectivity';
import { getDevOption } from '@/dev/dev-options';
import { filePhotoSource } from '@/dev/file-photo-source';
import { storageTokenStore } from '@/dev/storage-token-store';

registerRootComponent(
  createApp({
    ...runtimeServices,
    apiUrl: getDevOption('apiUrl') ?? getApiUrl(globalThis.location?.host),
    tokenStore: storageTokenStore,
    connectivity: browserConnectivity,
    photoSource: filePhotoSource,
    openSystemSettings: () => console.info('openSystemSettings was called'),
  }),
);
