import { registerRootComponent } from 'expo';
import { Linking, Platform } from 'react-native';

import { createApp } from '@/app/create-app';
import { getApiUrl } from '@/constants/config';
import { premiumAdSlot } from '@/features/premium/premium-ad-slot';
import { unavailableBilling } from '@/services/device/billing';
import { netInfoConnectivity } from '@/services/device/connectivity';
import { systemFileSharer } from '@/services/device/file-sharer';
import { healthConnectStore } from '@/services/device/health-connect-store';
import { healthKitStore } from '@/services/device/healthkit-store';
import { createLocalNotifier } from '@/services/device/notifier';
import { sensorPedometer } from '@/services/device/pedometer';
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
    pedometer: sensorPedometer,
    healthStore: Platform.OS === 'ios' ? healthKitStore : healthConnectStore,
    notifier: createLocalNotifier(),
    fileSharer: systemFileSharer,
    billing: unavailableBilling,
    adSlot: premiumAdSlot,
    openSystemSettings: () => Linking.openSettings(),
  }),
);
