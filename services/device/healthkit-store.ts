import * as HealthKit from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';

import {
  formatWorkoutType,
  type HealthStore,
  type HealthWorkout,
} from '@/services/device/health-store';
import type { Access } from '@/store/status-store';
import type { Interval } from '@/utils/times';

const STEP_COUNT = 'HKQuantityTypeIdentifierStepCount';
const SLEEP_ANALYSIS = 'HKCategoryTypeIdentifierSleepAnalysis';
const AUTHORIZATION = { toRead: [STEP_COUNT, SLEEP_ANALYSIS, 'HKWorkoutTypeIdentifier'] } as const;
const NO_LIMIT = 0;

function createFilter({
  start,
  end,
}: Interval): HealthKit.FilterForSamples & HealthKit.FilterForWorkouts {
  return { date: { startDate: start, endDate: end } };
}

function isAsleep({ value }: { value: HealthKit.CategoryValueSleepAnalysis }): boolean {
  return (
    value !== HealthKit.CategoryValueSleepAnalysis.inBed &&
    value !== HealthKit.CategoryValueSleepAnalysis.awake
  );
}

/** The library reports seconds, metres and kcal. */
function convertWorkout(workout: HealthKit.WorkoutSampleTyped): HealthWorkout {
  return {
    externalId: workout.uuid,
    name: formatWorkoutType(HealthKit.WorkoutActivityType[workout.workoutActivityType]),
    start: workout.startDate,
    durationMin: workout.duration.quantity / 60,
    distanceKm: workout.totalDistance ? workout.totalDistance.quantity / 1000 : null,
    kcalBurned: workout.totalEnergyBurned?.quantity ?? null,
  };
}

/** HealthKit hides a denial, so `granted` means only that the user has answered the prompt. */
async function getAccess(): Promise<Access> {
  if (!HealthKit.isHealthDataAvailable()) return 'unavailable';
  const status = await HealthKit.getRequestStatusForAuthorization(AUTHORIZATION).catch(() => null);
  return status === HealthKit.AuthorizationRequestStatus.unnecessary ? 'granted' : 'undetermined';
}

export const healthKitStore: HealthStore = {
  accessHint: 'In the Health app, tap your picture, then Apps, then Dayleaf.',
  openSettings: () => void Linking.openURL('x-apple-health://'),

  getAccess,

  async requestAccess() {
    if (HealthKit.isHealthDataAvailable())
      await HealthKit.requestAuthorization(AUTHORIZATION).catch(() => false);
    return getAccess();
  },

  async readWorkouts(interval) {
    const workouts = await HealthKit.queryWorkoutSamples({
      limit: NO_LIMIT,
      filter: createFilter(interval),
    }).catch(() => []);
    return workouts.map(convertWorkout);
  },

  async readSleep(interval) {
    const samples = await HealthKit.queryCategorySamples(SLEEP_ANALYSIS, {
      limit: NO_LIMIT,
      filter: createFilter(interval),
    }).catch(() => []);
    return samples
      .filter(isAsleep)
      .map(({ startDate, endDate }) => ({ start: startDate, end: endDate }));
  },

  async countSteps({ start, end }) {
    // A sample that spans midnight would otherwise count on both days.
    const filter = { date: { startDate: start, endDate: end, strictStartDate: true } };
    const statistics = await HealthKit.queryStatisticsForQuantity(STEP_COUNT, ['cumulativeSum'], {
      filter,
      unit: 'count',
    }).catch(() => null);
    return Math.round(statistics?.sumQuantity?.quantity ?? 0);
  },
};
