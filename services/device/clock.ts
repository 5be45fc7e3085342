import { getCalendars } from 'expo-localization';

import { convertToLocalDateTime, type LocalDateTime } from '@/utils/times';

export type Clock = {
  getInstant: () => Date;
  /** An IANA name, such as Europe/Berlin. */
  getTimeZone: () => string;
};

export const systemClock: Clock = {
  getInstant: () => new Date(),
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
};

export function getLocalDateTime(clock: Clock, instant = clock.getInstant()): LocalDateTime {
  return convertToLocalDateTime(instant, clock.getTimeZone());
}
