import * as HealthConnect from 'react-native-health-connect';

import {
  formatWorkoutType,
  type HealthStore,
  type HealthWorkout,
} from '@/services/device/health-store';
import type { Access } from '@/store/status-store';
import { getDurationMin, type Interval } from '@/utils/times';

type TimeRange = { startTime: string; endTime: string };
type TimeRangeFilter = TimeRange & { operator: 'between' };

const RECORD_TYPES = [
  'Steps',
  'SleepSession',
  'ExerciseSession',
  'Distance',
  'ActiveCaloriesBurned',
] as const;

// Awake, out of bed, and awake in bed. The library's constants omit the last.
const AWAKE_STAGES = [1, 3, 7];

function createFilter({ start, end }: Interval): TimeRangeFilter {
  return { operator: 'between', startTime: start.toISOString(), endTime: end.toISOString() };
}

function convertRange({ startTime, endTime }: TimeRange): Interval {
  return { start: new Date(startTime), end: new Date(endTime) };
}

function listAsleepIntervals(session: HealthConnect.RecordResult<'SleepSession'>): Interval[] {
  if (!session.stages?.length) return [convertRange(session)];
  return session.stages.filter(({ stage }) => !AWAKE_STAGES.includes(stage)).map(convertRange);
}

async function resolveAccess(
  listGranted: () => Promise<unknown[]>,
  accessWithoutGrants: Access,
): Promise<Access> {
  try {
    if ((await HealthConnect.getSdkStatus()) !== HealthConnect.SdkAvailabilityStatus.SDK_AVAILABLE)
      return 'unavailable';
    await HealthConnect.initialize();
    return (await listGranted()).length > 0 ? 'granted' : accessWithoutGrants;
  } catch {
    return 'unavailable';
  }
}

async function readAllRecords<Type extends HealthConnect.RecordType>(
  recordType: Type,
  interval: Interval,
): Promise<HealthConnect.RecordResult<Type>[]> {
  const records: HealthConnect.RecordResult<Type>[] = [];
  let pageToken: string | undefined;
  do {
    const page = await HealthConnect.readRecords(recordType, {
      timeRangeFilter: createFilter(interval),
      pageToken,
    });
    records.push(...page.records);
    // The last page's token is null, or empty on Android 13 and earlier.
    pageToken = page.pageToken;
  } while (pageToken);
  return records;
}

/** A session has no distance or energy of its own: both are aggregated over its interval. */
async function readWorkout(
  session: HealthConnect.RecordResult<'ExerciseSession'>,
): Promise<HealthWorkout> {
  const interval = convertRange(session);
  const timeRangeFilter = createFilter(interval);
  const [distance, energy] = await Promise.all([
    HealthConnect.aggregateRecord({ recordType: 'Distance', timeRangeFilter }).catch(() => null),
    HealthConnect.aggregateRecord({ recordType: 'ActiveCaloriesBurned', timeRangeFilter }).catch(
      () => null,
    ),
  ]);
  const typeName = Object.entries(HealthConnect.ExerciseType).find(
    ([, value]) => value === session.exerciseType,
  )?.[0];
  return {
    externalId: session.metadata?.id ?? session.startTime,
    name: session.title?.trim() || formatWorkoutType(typeName),
    start: interval.start,
    durationMin: getDurationMin(interval),
    // An aggregate without data is 0.
    distanceKm: distance?.DISTANCE.inKilometers || null,
    kcalBurned: energy?.ACTIVE_CALORIES_TOTAL.inKilocalories || null,
  };
}

export const healthConnectStore: HealthStore = {
  accessHint: 'In Health Connect, open App permissions, then Dayleaf.',
  openSettings: () => HealthConnect.openHealthConnectSettings(),

  getAccess: () => resolveAccess(HealthConnect.getGrantedPermissions, 'undetermined'),

  requestAccess() {
    const permissions = RECORD_TYPES.map(
      (recordType) => ({ accessType: 'read', recordType }) as const,
    );
    return resolveAccess(() => HealthConnect.requestPermission(permissions), 'denied');
  },

  async readWorkouts(interval) {
    const sessions = await readAllRecords('ExerciseSession', interval).catch(() => []);
    return Promise.all(sessions.map(readWorkout));
  },

  async readSleep(interval) {
    const sessions = await readAllRecords('SleepSession', interval).catch(() => []);
    return sessions.flatMap(listAsleepIntervals);
  },

  async countSteps(interval) {
    const total = await HealthConnect.aggregateRecord({
      recordType: 'Steps',
      timeRangeFilter: createFilter(interval),
    }).catch(() => null);
    return total?.COUNT_TOTAL ?? 0;
  },
};
