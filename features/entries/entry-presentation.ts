import type { IconName } from '@/components/icon';
import type { AccentName } from '@/constants/theme';
import type { Account, Entry } from '@/types/api';
import { API_LIMITS } from '@/types/api-limits';
import { formatDuration } from '@/utils/date-formats';
import { formatCount, formatNumber } from '@/utils/numbers';
import { truncateText } from '@/utils/text';
import { formatMeasure } from '@/utils/units';

export type EntryState = 'pending' | 'failed' | 'unconfirmed' | 'unestimated' | 'complete';

type EntryIcon = { icon: IconName; accent: AccentName };
type EntryBadge = { label: string; accent: AccentName };

const MEAL_TIMES = [
  { name: 'Breakfast', startTime: '04:00', endTime: '11:00' },
  { name: 'Lunch', startTime: '11:00', endTime: '15:00' },
  { name: 'Dinner', startTime: '17:30', endTime: '22:30' },
];

export function hasNumbers(entry: Entry): boolean {
  if (entry.kind === 'food') return entry.items.some(({ estimated }) => estimated);
  return (
    entry.setLogs.length > 0 || (entry.durationMin ?? entry.distanceKm ?? entry.kcalBurned) !== null
  );
}

/** A workout whose numbers were recorded. It has nothing to estimate, and stays an activity. */
export function isMeasured({ source }: Entry): boolean {
  return source === 'health' || source === 'routine';
}

export function getEntryState(entry: Entry): EntryState {
  if (entry.status === 'pending' || entry.status === 'failed') return entry.status;
  if (!entry.confirmed) return 'unconfirmed';
  return hasNumbers(entry) || entry.kind === 'leisure' ? 'complete' : 'unestimated';
}

/** The entry's text. A photo without a note is named after its items. */
export function getEntryTitle(entry: Entry): string {
  const itemNames = entry.items.map(({ name }) => name).join(', ');
  return (
    entry.rawText || truncateText(itemNames, API_LIMITS.EntryCreate.rawText.maxLength) || 'Photo'
  );
}

export function getEntryHeading({ kind, time }: Entry): string {
  if (kind !== 'food') return kind === 'activity' ? 'Activity' : 'Leisure';
  return (
    MEAL_TIMES.find(({ startTime, endTime }) => time >= startTime && time < endTime)?.name ?? 'Food'
  );
}

export function getEntryIcon(entry: Entry): EntryIcon {
  const state = getEntryState(entry);
  if (state === 'pending') return { icon: 'time', accent: 'blue' };
  if (state === 'failed') return { icon: 'help', accent: 'amber' };
  if (entry.kind === 'activity')
    return { icon: entry.source === 'routine' ? 'barbell' : 'walk', accent: 'coral' };
  if (entry.kind === 'leisure') return { icon: 'book', accent: 'indigo' };
  if (state === 'unestimated') return { icon: 'create', accent: 'indigo' };
  return getEntryHeading(entry) === 'Breakfast'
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
