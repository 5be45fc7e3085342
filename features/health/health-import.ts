import { shallow } from 'zustand/shallow';

import { sumSleepByDate } from '@/features/health/sleep-nights';
import { getLocalDateTime } from '@/services/device/clock';
import type { HealthWorkout } from '@/services/device/health-store';
import type { Services } from '@/services/services';
import type { Session } from '@/services/session/session';
import { getDay } from '@/store/journal';
import { mergeHealthDay } from '@/store/metric-reducers';
import type { ImportedWorkout } from '@/store/mutations';
import type { Schemas } from '@/types/api';
import { API_LIMITS } from '@/types/api-limits';
import { addDays, listRecentDates } from '@/utils/dates';
import { roundNumber } from '@/utils/numbers';
import { truncateText } from '@/utils/text';
import { getDayInterval } from '@/utils/times';
import type { NumberLimits } from '@/utils/validation';

const IMPORT_DAY_COUNT = 14;
const MAX_WORKOUT_COUNT = API_LIMITS.HealthImport.workouts.maxItems;

/** Any app can write to the health store, and one impossible number must not get the import refused. */
function keepWithinLimits(
  value: number | null | undefined,
  { type, minimum, maximum }: NumberLimits,
): number | null {
  return value && value >= minimum && value <= maximum
    ? roundNumber(value, type === 'integer' ? 0 : 2)
    : null;
}

function convertWorkout({ clock, generateId }: Services, workout: HealthWorkout): ImportedWorkout {
  const limits = API_LIMITS.HealthWorkout;
  return {
    id: generateId(),
    externalId: workout.externalId,
    rawText: truncateText(workout.name, limits.rawText.maxLength),
    ...getLocalDateTime(clock, workout.start),
    durationMin: keepWithinLimits(workout.durationMin, limits.durationMin) ?? 0,
    distanceKm: keepWithinLimits(workout.distanceKm, limits.distanceKm),
    kcalBurned: keepWithinLimits(workout.kcalBurned, limits.kcalBurned),
  };
}

async function readRecentRecords({
  healthStore,
  clock,
}: Services): Promise<{ workouts: HealthWorkout[]; days: Schemas['HealthDay'][] }> {
  const timeZone = clock.getTimeZone();
  const today = getLocalDateTime(clock).date;
  // Starts a day before the first date, whose night began then.
  const interval = {
    start: getDayInterval(addDays(today, -IMPORT_DAY_COUNT), timeZone).start,
    end: clock.getInstant(),
  };
  const [workouts, asleepIntervals] = await Promise.all([
    healthStore.readWorkouts(interval),
    healthStore.readSleep(interval),
  ]);
  const sleepByDate = sumSleepByDate(asleepIntervals, timeZone);
  const days = listRecentDates(today, IMPORT_DAY_COUNT).map(async (date) => ({
    date,
    steps: keepWithinLimits(
      await healthStore.countSteps(getDayInterval(date, timeZone)),
      API_LIMITS.HealthDay.steps,
    ),
    sleepMin: keepWithinLimits(sleepByDate[date], API_LIMITS.HealthDay.sleepMin),
  }));
  return { workouts: workouts.slice(-MAX_WORKOUT_COUNT), days: await Promise.all(days) };
}

/** Queues what is new in the health store. Queues nothing when nothing is. */
export async function importHealthRecords(
  services: Services,
  { stores, sync }: Session,
): Promise<void> {
  const records = await readRecentRecords(services);
  const { externalIds } = stores.healthImport.getState();
  const newWorkouts = records.workouts.filter(
    ({ externalId }) => !externalIds.includes(externalId),
  );
  const days = records.days.filter((day) => {
    const { metrics } = getDay(stores.journal.getState().journal, day.date);
    return !shallow(metrics, mergeHealthDay(metrics, day));
  });
  if (newWorkouts.length === 0 && days.length === 0) return;

  sync.enqueue({
    type: 'importHealth',
    workouts: newWorkouts.map((workout) => convertWorkout(services, workout)),
    days,
  });
  const newIds = newWorkouts.map(({ externalId }) => externalId);
  stores.healthImport.setState({
    externalIds: [...externalIds, ...newIds].slice(-MAX_WORKOUT_COUNT),
  });
}
