import { runWhenActive, subscribeToBackground } from '@/services/device/app-state';
import { getLocalDateTime } from '@/services/device/clock';
import type { Services } from '@/services/services';
import type { Session } from '@/services/session/session';
import { getDay } from '@/store/journal';
import type { Metrics } from '@/types/api';
import { API_LIMITS } from '@/types/api-limits';
import { listRecentDates } from '@/utils/dates';
import { getDayInterval } from '@/utils/times';

// The days of history that iOS keeps.
const HISTORY_DAY_COUNT = 7;
const REPORT_INTERVAL_MS = 60_000;

/**
 * Counts steps into the `steps` store, which the tile shows live, and queues the counts once a
 * minute and on leaving the app. Returns the function that stops it.
 */
export function startStepCounting(
  { pedometer, clock }: Services,
  { stores, sync }: Session,
): () => void {
  let stopWatching: (() => void) | undefined;

  function getMetrics(date: string): Metrics {
    return getDay(stores.journal.getState().journal, date).metrics;
  }

  function recordCount(date: string, steps: number): void {
    const counts = {
      ...stores.steps.getState().countsByDate,
      [date]: Math.min(steps, API_LIMITS.MetricsUpdate.steps.maximum),
    };
    stores.steps.setState({
      countsByDate: Object.fromEntries(Object.entries(counts).sort().slice(-HISTORY_DAY_COUNT)),
    });
  }

  function reportCounts(): void {
    for (const [date, steps] of Object.entries(stores.steps.getState().countsByDate)) {
      const metrics = getMetrics(date);
      if (metrics.stepsSource === 'device' && steps > metrics.steps)
        sync.enqueue({ type: 'setSteps', date, steps });
    }
  }

  async function readHistory(dayCount: number): Promise<void> {
    for (const date of listRecentDates(getLocalDateTime(clock).date, dayCount)) {
      const steps = await pedometer
        .countSteps?.(getDayInterval(date, clock.getTimeZone()))
        .catch(() => 0);
      if (steps) recordCount(date, steps);
    }
  }

  function addSteps(newSteps: number): void {
    const { date } = getLocalDateTime(clock);
    const metrics = getMetrics(date);
    // After a reinstall, only the server knows the day's count so far.
    const syncedSteps = metrics.stepsSource === 'device' ? metrics.steps : 0;
    recordCount(
      date,
      Math.max(stores.steps.getState().countsByDate[date] ?? 0, syncedSteps) + newSteps,
    );
  }

  function pauseCounting(): void {
    stopWatching?.();
    stopWatching = undefined;
  }

  async function resumeCounting(): Promise<void> {
    stopWatching ??= pedometer.watchSteps(
      pedometer.countSteps ? () => void readHistory(1) : addSteps,
    );
    await readHistory(HISTORY_DAY_COUNT);
    reportCounts();
  }

  const reportTimer = setInterval(reportCounts, REPORT_INTERVAL_MS);
  const subscriptions = [
    runWhenActive(resumeCounting),
    subscribeToBackground(pauseCounting),
    subscribeToBackground(reportCounts),
  ];

  return () => {
    clearInterval(reportTimer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
    pauseCounting();
  };
}
