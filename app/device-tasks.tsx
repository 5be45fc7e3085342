import { useReminders } from '@/features/habits/use-reminders';
import { useHealthImport } from '@/features/health/use-health-import';
import { useStepCounting } from '@/features/metrics/use-step-counting';
import { useEntitlements } from '@/features/premium/use-entitlements';

/** The work that goes on behind every screen of a signed-in user. */
export function DeviceTasks(): null {
  useStepCounting();
  useHealthImport();
  useReminders();
  useEntitlements();
  return null;
}
