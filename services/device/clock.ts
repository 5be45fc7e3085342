import { getCalendars } from 'expo-localization';

import { subscribeToForeground } from '@/services/device/app-state';
import { convertToLocalDateTime, type LocalDateTime } from '@/utils/times';

export type Clock = {
  getInstant: () => Date;
  /** An IANA name, such as Europe/Berlin. */
  getTimeZone: () => string;
};

export function createSystemClock(): Clock {
  // Reading the zone is a blocking native call, too slow for every render, so it is kept until the
  // app next returns to the foreground.
  let timeZone: string | null = null;
  subscribeToForeground(() => (timeZone = null));
  return {
    getInstant: () => new Date(),
    getTimeZone: () => (timeZone ??= getCalendars()[0].timeZone ?? 'UTC'),
  };
}

export function getLocalDateTime(clock: Clock, instant = clock.getInstant()): LocalDateTime {
  return convertToLocalDateTime(instant, clock.getTimeZone());
}
