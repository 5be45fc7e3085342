import * as HealthConnect from 'react-native-health-connect';

import { healthConnectStore } from '@/services/device/health-connect-store';

jest.mock('react-native-health-connect', () => ({
  ...jest.requireActual('react-native-health-connect/src/constants'),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  requestPermission: jest.fn(),
  readRecords: jest.fn(),
  aggregateRecord: jest.fn(),
}));

const library = HealthConnect as unknown as Record<keyof typeof HealthConnect, jest.Mock>;
const INTERVAL = { start: new Date('2027-01-11T00:00:00Z'), end: new Date('2027-01-13T00:00:00Z') };
const PERMISSION_ERROR = Object.assign(new Error('denied'), { code: 'PERMISSION_ERROR' });
const RUN = {
  metadata: { id: 'run-1' },
  exerciseType: 56,
  startTime: '2027-01-12T06:00:00Z',
  endTime: '2027-01-12T06:30:00Z',
};
const NIGHT = { startTime: '2027-01-11T22:00:00Z', endTime: '2027-01-12T06:00:00Z' };

beforeEach(() => {
  library.getSdkStatus.mockResolvedValue(3);
  library.readRecords.mockResolvedValue({ records: [RUN], pageToken: null });
  library.aggregateRecord.mockResolvedValue({
    dataOrigins: [],
    COUNT_TOTAL: 0,
    DISTANCE: { inKilometers: 0 },
    ACTIVE_CALORIES_TOTAL: { inKilocalories: 0 },
  });
});

test.each([1, 2])('SDK status %d is unavailable', async (status) => {
  library.getSdkStatus.mockResolvedValue(status);

  expect(await healthConnectStore.requestAccess()).toBe('unavailable');
});

test.each([
  [[], 'denied'],
  [[{ accessType: 'read', recordType: 'Steps' }], 'granted'],
])('a grant of %j is %s', async (permissions, expected) => {
  library.requestPermission.mockResolvedValue(permissions);

  expect(await healthConnectStore.requestAccess()).toBe(expected);
});

test("a workout takes distance and energy from its interval's aggregates", async () => {
  library.aggregateRecord.mockResolvedValue({
    DISTANCE: { inKilometers: 5 },
    ACTIVE_CALORIES_TOTAL: { inKilocalories: 340, inCalories: 340_000 },
  });

  expect(await healthConnectStore.readWorkouts(INTERVAL)).toEqual([
    {
      externalId: 'run-1',
      name: 'Running',
      start: new Date(RUN.startTime),
      durationMin: 30,
      distanceKm: 5,
      kcalBurned: 340,
    },
  ]);
});

test('empty aggregates leave distance and energy unknown', async () => {
  expect(await healthConnectStore.readWorkouts(INTERVAL)).toMatchObject([
    { distanceKm: null, kcalBurned: null },
  ]);
});

test.each([null, ''])('pages are read until the token is %j', async (pageToken) => {
  library.readRecords.mockImplementation(async (_type, options) => ({
    records: [RUN],
    pageToken: options.pageToken ? pageToken : 'page-2',
  }));

  expect(await healthConnectStore.readWorkouts(INTERVAL)).toHaveLength(2);
});

test('awake stages are not sleep', async () => {
  library.readRecords.mockResolvedValue({
    records: [{ ...NIGHT, stages: [1, 3, 7, 5].map((stage) => ({ ...NIGHT, stage })) }],
  });

  expect(await healthConnectStore.readSleep(INTERVAL)).toHaveLength(1);
});

test('a session without stages is sleep as a whole', async () => {
  library.readRecords.mockResolvedValue({ records: [{ ...NIGHT, stages: [] }] });

  expect(await healthConnectStore.readSleep(INTERVAL)).toEqual([
    { start: new Date(NIGHT.startTime), end: new Date(NIGHT.endTime) },
  ]);
});

test('denied reads return nothing', async () => {
  library.readRecords.mockRejectedValue(PERMISSION_ERROR);
  library.aggregateRecord.mockRejectedValue(PERMISSION_ERROR);
  const { readWorkouts, readSleep, countSteps } = healthConnectStore;

  expect(
    await Promise.all([readWorkouts(INTERVAL), readSleep(INTERVAL), countSteps(INTERVAL)]),
  ).toEqual([[], [], 0]);
});
