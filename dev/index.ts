import { createApp } from '@/app/create-app';
import { getApiUrl } from '@/constants/config';
import { runtimeServices } from '@/services/device/runtime-services';
import { registerRootComponent } from 'expo';

import { browserConnectivity } from '@/dev/browser-connectivity';
import { getDevOption } from '@/dev/dev-options';
import { filePhotoSource } from '@/dev/file-photo-source';
import { createRecordingNotifier } from '@/dev/recording-notifier';
import { sampleHealthStore } from '@/dev/sample-health-store';
import { simulateAccess } from '@/dev/simulated-access';
import { simulatedPedometer } from '@/dev/simulated-pedometer';
import { storageTokenStore } from '@/dev/storage-token-store';

registerRootComponent(
  createApp({
    ...runtimeServices,
    apiUrl: getDevOption('apiUrl') ?? getApiUrl(globalThis.location?.host),
    tokenStore: storageTokenStore,
    connectivity: browserConnectivity,
    photoSource: filePhotoSource,
    pedometer: simulatedPedometer,
    healthStore: sampleHealthStore,
    notifier: createRecordingNotifier(simulateAccess('notifications'), (reminders) =>
      console.info('Scheduled reminders:', reminders),
    ),
    openSystemSettings: () => console.info('openSystemSettings was called'),
  }),
);
