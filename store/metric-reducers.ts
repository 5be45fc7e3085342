import { addEntry } from '@/store/entry-reducers';
import { findEntry, type Journal, updateDay } from '@/store/journal';
import type { ImportedWorkout, MutationOf } from '@/store/mutations';
import type { Metrics, Schemas } from '@/types/api';

function updateMetrics(
  journal: Journal,
  date: string,
  getChanges: (metrics: Metrics) => Partial<Metrics>,
): Journal {
  return updateDay(journal, date, ({ metrics }) => ({
    metrics: { ...metrics, ...getChanges(metrics) },
  }));
}

/** Health replaces device. Within a source the day's maximum stays. */
function mergeSteps(
  metrics: Metrics,
  steps: number,
  stepsSource: Metrics['stepsSource'],
): Partial<Metrics> {
  if (stepsSource === metrics.stepsSource) return { steps: Math.max(metrics.steps, steps) };
  return stepsSource === 'health' ? { steps, stepsSource } : {};
}

export function addWater(journal: Journal, { date, deltaMl }: MutationOf<'addWater'>): Journal {
  return updateMetrics(journal, date, ({ waterMl }) => ({
    waterMl: Math.max(0, waterMl + deltaMl),
  }));
}

export function setTypedSleep(
  journal: Journal,
  { date, sleepMin }: MutationOf<'setSleep'>,
): Journal {
  return updateMetrics(journal, date, () => ({
    sleepMin,
    sleepSource: sleepMin === null ? null : 'manual',
  }));
}

export function setDeviceSteps(journal: Journal, { date, steps }: MutationOf<'setSteps'>): Journal {
  return updateMetrics(journal, date, (metrics) => mergeSteps(metrics, steps, 'device'));
}

/** An empty value erases nothing, and typed sleep wins over imported sleep. */
export function mergeHealthDay(
  metrics: Metrics,
  { steps, sleepMin }: Schemas['HealthDay'],
): Metrics {
  return {
    ...metrics,
    ...(steps ? mergeSteps(metrics, steps, 'health') : {}),
    ...(sleepMin && metrics.sleepSource !== 'manual' ? { sleepMin, sleepSource: 'health' } : {}),
  };
}

function importDay(journal: Journal, day: Schemas['HealthDay']): Journal {
  return updateMetrics(journal, day.date, (metrics) => mergeHealthDay(metrics, day));
}

function importWorkout(journal: Journal, workout: ImportedWorkout): Journal {
  if (findEntry(journal, ({ externalId }) => externalId === workout.externalId)) return journal;
  return addEntry(journal, { ...workout, kind: 'activity', source: 'health', status: 'parsed' });
}

export function importHealth(
  journal: Journal,
  { workouts, days }: MutationOf<'importHealth'>,
): Journal {
  return workouts.reduce(importWorkout, days.reduce(importDay, journal));
}
