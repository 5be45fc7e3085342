import { TODAY } from '@/test/factories';

/** A clock that moves only when a test sets it. */
export function createFakeClock() {
  let instant = new Date(`${TODAY}T08:10:00+01:00`);
  let timeZone = 'Europe/Berlin';
  return {
    getInstant: () => instant,
    getTimeZone: () => timeZone,
    setInstant(isoText: string) {
      instant = new Date(isoText);
    },
    setTimeZone(name: string) {
      timeZone = name;
    },
  };
}
