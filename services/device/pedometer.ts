import { Pedometer as Sensor } from 'expo-sensors';
import { Platform } from 'react-native';

import type { AccessControl } from '@/services/device/access';
import type { Interval } from '@/utils/times';

export type Pedometer = AccessControl & {
  /** Null on Android, which keeps no history and counts only while the app watches. */
  countSteps: ((interval: Interval) => Promise<number>) | null;
  /** Reports the steps since the previous report. Returns the function that stops watching. */
  watchSteps: (listener: (newSteps: number) => void) => () => void;
};

const isAndroid = Platform.OS === 'android';

export const sensorPedometer: Pedometer = {
  getAccess: async () =>
    (await Sensor.isAvailableAsync()) ? (await Sensor.getPermissionsAsync()).status : 'unavailable',

  requestAccess: async () =>
    (await Sensor.isAvailableAsync())
      ? (await Sensor.requestPermissionsAsync()).status
      : 'unavailable',

  countSteps: isAndroid
    ? null
    : async ({ start, end }) => (await Sensor.getStepCountAsync(start, end)).steps,

  watchSteps(listener) {
    // Events are cumulative, and Android's first one says 1 while the phone lies still.
    let previousSteps = isAndroid ? 1 : 0;
    const subscription = Sensor.watchStepCount(({ steps }) => {
      if (steps > previousSteps) listener(steps - previousSteps);
      previousSteps = steps;
    });
    return () => subscription.remove();
  },
};
