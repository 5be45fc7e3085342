import { createApp } from '@/app/create-app';
import { getApiUrl } from '@/constants/config';
import { runtimeServices } from '@/services/device/runtime-services';
import { createSandboxBilling } from '@/test/sandbox-billing';
import { registerRootComponent } from 'expo';

import { browserConnectivity } from '@/dev/browser-connectivity';
import { getDevOption } from '@/dev/dev-options';
import { downloadFileSharer } from '@/dev/download-file-sharer';
import { filePhotoSource } from '@/dev/file-photo-source';
import { emulateFontScale } from '@/dev/font-scale';
import { placeholderAdSlot } from '@/dev/placeholder-ad-slot';
import { createRecordingNotifier } from '@/dev/recording-notifier';
import { sampleHealthStore } from '@/dev/sample-health-store';
import { simulateAccess } from '@/dev/simulated-access';
import { simulatedPedometer } from '@/dev/simulated-pedometer';
import { storageTokenStore } from '@/dev/storage-token-store';

import './preview.css';

const fontScale = getDevOption('fontScale');
if (fontScale) emulateFontScale(Number(fontScale));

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
    fileSharer: downloadFileSharer,
    billing: createSandboxBilling(runtimeServices, getDevOption('billing')),
    adSlot: placeholderAdSlot,
    openSystemSettings: () => console.info('openSystemSettings was called'),
  }),
);
