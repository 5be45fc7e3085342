import * as HealthKit from '@kingstinct/react-native-healthkit';

import { healthKitStore } from '@/services/device/healthkit-store';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationRequestStatus: { unknown: 0, shouldRequest: 1, unnecessary: 2 },
  CategoryValueSleepAnalysis: { inBed: 0, awake: 2 },
  WorkoutActivityType: { 37: 'running', 47: 'tableTennis' },
  isHealthDataAvailable: jest.fn(),
  getRequestStatusForAuthorization: jest.fn(),
  queryWorkoutSamples: jest.fn(),
  queryCategorySamples: jest.fn(),
  queryStatisticsForQuantity: jest.fn(),
}));

const library = HealthKit as unknown as Record<keyof typeof HealthKit, jest.Mock>;
const INTERVAL = { start: new Date('2027-01-11T00:00:00Z'), end: new Date('2027-01-13T00:00:00Z') };
const WORKOUT = {
  uuid: 'A1',
  workoutActivityType: 37,
  startDate: INTERVAL.start,
  duration: { unit: 's', quantity: 1800 },
};

test.each([
  [false, 0, 'unavailable'],
  [true, 1, 'undetermined'],
  [true, 2, 'granted'],
])('availability %s with request status %d is %s', async (isAvailable, status, expected) => {
  library.isHealthDataAvailable.mockReturnValue(isAvailable);
  library.getRequestStatusForAuthorization.mockResolvedValue(status);

  expect(await healthKitStore.getAccess()).toBe(expected);
});

test("a workout's seconds and metres become minutes and kilometres", async () => {
  library.queryWorkoutSamples.mockResolvedValue([
    {
      ...WORKOUT,
      totalDistance: { unit: 'meters', quantity: 5000 },
      totalEnergyBurned: { unit: 'kcal', quantity: 340 },
    },
  ]);

  expect(await healthKitStore.readWorkouts(INTERVAL)).toEqual([
    {
      externalId: 'A1',
      name: 'Running',
      start: INTERVAL.start,
      durationMin: 30,
      distanceKm: 5,
      kcalBurned: 340,
    },
  ]);
});

test('a workout can lack distance and energy', async () => {
  library.queryWorkoutSamples.mockResolvedValue([{ ...WORKOUT, workoutActivityType: 47 }]);

  expect(await healthKitStore.readWorkouts(INTERVAL)).toMatchObject([
    { name: 'Table tennis', distanceKm: null, kcalBurned: null },
  ]);
});

test('time in bed and awake is not sleep', async () => {
  library.queryCategorySamples.mockResolvedValue(
    [0, 1, 2, 3, 4, 5].map((value) => ({
      value,
      startDate: new Date(value),
      endDate: INTERVAL.end,
    })),
  );

  expect((await healthKitStore.readSleep(INTERVAL)).map(({ start }) => start.getTime())).toEqual([
    1, 3, 4, 5,
  ]);
});

test.each([
  [{ sumQuantity: { unit: 'count', quantity: 4499.6 } }, 4500],
  [{}, 0],
])('statistics of %j are %d steps', async (statistics, expected) => {
  library.queryStatisticsForQuantity.mockResolvedValue(statistics);

  expect(await healthKitStore.countSteps(INTERVAL)).toBe(expected);
});

test('a query that fails on a locked phone returns nothing', async () => {
  library.queryWorkoutSamples.mockRejectedValue(new Error('Protected health data is inaccessible'));

  expect(await healthKitStore.readWorkouts(INTERVAL)).toEqual([]);
});
