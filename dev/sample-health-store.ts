import type { HealthStore } from '@/services/device/health-store';
import dayjs from 'dayjs';

import { simulateAccess } from '@/dev/simulated-access';

function getInstantAfterMidnight(hours: number): Date {
  return dayjs().startOf('day').add(hours, 'hour').toDate();
}

/** Holds a ride yesterday evening, last night's sleep, and steps for every day. */
export const sampleHealthStore: HealthStore = {
  ...simulateAccess('health'),
  accessHint: "Allow Dayleaf in your phone's Health app.",
  openSettings: () => console.info('HealthStore.openSettings was called'),

  async readWorkouts() {
    const start = getInstantAfterMidnight(-6.5);
    return [
      {
        externalId: `sample-${start.toISOString()}`,
        name: 'Cycling (sample)',
        start,
        durationMin: 42,
        distanceKm: 14.2,
        kcalBurned: 380,
      },
    ];
  },

  readSleep: async () => [
    { start: getInstantAfterMidnight(-0.75), end: getInstantAfterMidnight(6.5) },
  ],

  countSteps: async ({ start }) => 6240 + start.getDay() * 517,
};
