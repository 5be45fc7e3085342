import type { IconName } from '@/components/icon';
import type { AccentName } from '@/constants/theme';
import type { Account, Entry } from '@/types/api';
import { formatDuration } from '@/utils/date-formats';
import { formatCount, formatNumber } from '@/utils/numbers';
import { formatMeasure } from '@/utils/units';

export type EntryState = 'pending' | 'failed' | 'unconfirmed' | 'unestimated' | 'complete';

type EntryIcon = { icon: IconName; accent: AccentName };
type EntryBadge = { label: string; accent: AccentName };

export const BREAKFAST_END_TIME = '11:00';

export function getEntryState(entry: Entry): EntryState {
  if (entry.status === 'pending' || entry.status === 'failed') return entry.status;
  if (!entry.confirmed) return 'unconfirmed';
  const hasNumbers = {
    food: entry.items.some(({ estimated }) => estimated),
    activity:
      entry.setLogs.length > 0 ||
      (entry.durationMin ?? entry.distanceKm ?? entry.kcalBurned) !== null,
    leisure: true,
  }[entry.kind];
  return hasNumbers ? 'complete' : 'unestimated';
}

export function getEntryTitle(entry: Entry): string {
  return entry.rawText || entry.items.map(({ name }) => name).join(', ') || 'Photo';
}

export function getEntryIcon(entry: Entry): EntryIcon {
  const state = getEntryState(entry);
  if (state === 'pending') return { icon: 'time', accent: 'blue' };
  if (state === 'failed') return { icon: 'help', accent: 'amber' };
  if (entry.kind === 'activity')
    return { icon: entry.source === 'routine' ? 'barbell' : 'walk', accent: 'coral' };
  if (entry.kind === 'leisure') return { icon: 'book', accent: 'indigo' };
  if (state === 'unestimated') return { icon: 'create', accent: 'indigo' };
  return entry.time < BREAKFAST_END_TIME
    ? { icon: 'sunny', accent: 'amber' }
    : { icon: 'restaurant', accent: 'green' };
}

export function getEntryBadge(entry: Entry, hideCalories: boolean): EntryBadge | null {
  const state = getEntryState(entry);
  if (state === 'pending') return { label: 'Pending', accent: 'blue' };
  if (entry.kind === 'leisure')
    return entry.durationMin
      ? { label: formatDuration(entry.durationMin), accent: 'indigo' }
      : null;
  if (hideCalories || !entry.confirmed) return null;
  if (entry.kcalBurned)
    return { label: `${formatNumber(entry.kcalBurned)} burned`, accent: 'coral' };
  return entry.items.some(({ estimated }) => estimated)
    ? { label: `${formatNumber(entry.kcal)} kcal`, accent: 'green' }
    : null;
}

/** "5 km · about 30 min". */
export function describeActivity(entry: Entry, units: Account['units']): string {
  // Beside a distance, an estimated duration may come from a typical pace.
  const isApproximate =
    entry.source === 'text' && entry.status === 'parsed' && entry.distanceKm !== null;
  const parts = [
    entry.setLogs.length > 0 && formatCount(entry.setLogs.length, 'set'),
    entry.distanceKm && formatMeasure(entry.distanceKm, 'distance', units),
    entry.durationMin && `${isApproximate ? 'about ' : ''}${formatDuration(entry.durationMin)}`,
  ];
  return parts.filter(Boolean).join(' · ');
}
