import type { Pedometer } from '@/services/device/pedometer';

import { simulateAccess } from '@/dev/simulated-access';

const STEP_INTERVAL_MS = 2000;
const STEPS_PER_INTERVAL = 3;

/** Walks steadily while the app is open, and keeps no history, as on Android. */
export const simulatedPedometer: Pedometer = {
  ...simulateAccess('motion'),
  countSteps: null,
  watchSteps(listener) {
    const timer = setInterval(() => listener(STEPS_PER_INTERVAL), STEP_INTERVAL_MS);
    return () => clearInterval(timer);
  },
};
