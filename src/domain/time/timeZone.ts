import type { Moment } from 'moment';
import moment from 'moment-timezone/moment-timezone';

const TIME_ZONE = 'Europe/Amsterdam';

// The output of moment.tz.pack(moment.tz.filterYears(zone, 2020, 2060)).
// The complete zone database would add 726 kB to the bundle.
moment.tz.add(
  'Europe/Amsterdam|CET CEST|-10 -20|01010101010101010101010101010101010101010101010101010101010101010101010101010101010|22k10 1o00 11A0 1qM0 WM0 1qM0 WM0 1qM0 11A0 1o00 11A0 1o00 11A0 1o00 11A0 1qM0 WM0 1qM0 WM0 1qM0 11A0 1o00 11A0 1o00 11A0 1qM0 WM0 1qM0 WM0 1qM0 WM0 1qM0 11A0 1o00 11A0 1o00 11A0 1qM0 WM0 1qM0 WM0 1qM0 11A0 1o00 11A0 1o00 11A0 1o00 11A0 1qM0 WM0 1qM0 WM0 1qM0 11A0 1o00 11A0 1o00 11A0 1qM0 WM0 1qM0 WM0 1qM0 11A0 1o00 11A0 1o00 11A0 1o00 11A0 1qM0 WM0 1qM0 WM0 1qM0 11A0 1o00 11A0 1o00 11A0 1qM0|',
);

/** Converts epoch milliseconds to Dutch local time, whatever the device's zone. */
export function getLocalMoment(time: number): Moment {
  return moment.tz(time, TIME_ZONE);
}

/** Returns the minutes by which Dutch local time is ahead of UTC at `time`. */
export function getUtcOffsetMinutes(time: number): number {
  return -moment.tz.zone(TIME_ZONE)!.utcOffset(time);
}
