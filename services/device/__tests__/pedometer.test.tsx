import { Pedometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { sensorPedometer } from '@/services/device/pedometer';

jest.mock('expo-sensors', () => ({
  Pedometer: { isAvailableAsync: jest.fn(), watchStepCount: jest.fn() },
}));

test("cumulative events become new steps, without Android's initial 1", () => {
  const listener = jest.fn();
  sensorPedometer.watchSteps(listener);
  const [emitEvent] = jest.mocked(Pedometer.watchStepCount).mock.lastCall!;

  for (const steps of Platform.OS === 'android' ? [1, 11, 16] : [10, 15]) emitEvent({ steps });

  expect(listener.mock.calls).toEqual([[10], [5]]);
});

test('a phone without the sensor is unavailable', async () => {
  jest.mocked(Pedometer.isAvailableAsync).mockResolvedValue(false);

  expect(await sensorPedometer.requestAccess()).toBe('unavailable');
});
