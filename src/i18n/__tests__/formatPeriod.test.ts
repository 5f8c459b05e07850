import {
  createDisruption,
  createIsoTime,
  parseTestTime,
} from '../../../dev/testing/factories';
import { formatPeriod } from '../formatPeriod';

const PLANNED_WORKS = {
  type: 'works',
  start: '2027-01-18T20:00+01:00',
  end: '2027-01-21T05:00+01:00',
};

test.each([
  ['Sinds 09:12 · eindtijd onbekend', {}, 'day'],
  ['Sinds 09:12 · tot ongeveer 11:30', { end: createIsoTime('11:30') }, 'day'],
  [
    'Sinds 09:12 · tot ongeveer morgen 02:00',
    { end: '2027-01-09T02:00+01:00' },
    'day',
  ],
  [
    'Vandaag 09:12 tot 16:00',
    { type: 'works', end: createIsoTime('16:00') },
    'day',
  ],
  [
    'Nu t/m za 11 dec 2027',
    { type: 'works', end: '2027-12-11T23:59+01:00' },
    'day',
  ],
  ['Ma 18 jan t/m do 21 jan', PLANNED_WORKS, 'day'],
  ['Ma 18 jan 20:00 tot do 21 jan 05:00', PLANNED_WORKS, 'minute'],
  [null, { start: null }, 'day'],
])(
  'formatPeriod returns %j for %j at precision %s',
  (expectedText, fields, precision) => {
    expect(
      formatPeriod(createDisruption(fields), parseTestTime('09:58'), precision),
    ).toBe(expectedText);
  },
);
