import fc from 'fast-check';
import {
  createIsoTime,
  parseTestTime,
} from '../../../../dev/testing/factories';
import {
  calculateDayOffset,
  calculateDelayMinutes,
  calculateMinutesBetween,
  createLocalTime,
  formatIsoTime,
  getClockTime,
  getDisplayedTime,
  getEffectiveTime,
} from '../time';

const SEED = { seed: 1 };
const timeArbitrary = fc.integer({
  min: Date.parse('2021-01-01'),
  max: Date.parse('2059-01-01'),
});

test.each([
  ['10:04', 4],
  ['10:00:29', 0],
  ['10:00:30', 1],
  ['09:59:40', 0],
  ['09:57', -3],
])(
  'calculateDelayMinutes of 10:00 expected at %s returns %d',
  (expectedTime, expectedDelay) => {
    expect(
      calculateDelayMinutes(
        createIsoTime('10:00'),
        createIsoTime(expectedTime),
      ),
    ).toBe(expectedDelay);
  },
);

test('calculateDelayMinutes returns 0 when expectedTime is null', () => {
  expect(calculateDelayMinutes(createIsoTime('10:00'), null)).toBe(0);
});

test.each([
  ['2027-03-28T01:50+01:00', '2027-03-28T03:10+02:00', 20],
  ['2027-10-31T02:45+02:00', '2027-10-31T02:15+01:00', 30],
])(
  'calculateMinutesBetween %s and %s returns %d',
  (start, end, expectedMinutes) => {
    expect(calculateMinutesBetween(Date.parse(start), Date.parse(end))).toBe(
      expectedMinutes,
    );
  },
);

test('createLocalTime applies the UTC offset of the target day', () => {
  const time = createLocalTime(Date.parse('2027-03-20T12:00Z'), 16, {
    hour: 9,
    minute: 0,
  });
  expect(formatIsoTime(time)).toBe('2027-04-05T07:00:00.000Z');
});

test('calculateDayOffset changes at Dutch midnight', () => {
  expect(
    calculateDayOffset(Date.parse('2027-01-08T23:00Z'), parseTestTime('23:59')),
  ).toBe(1);
});

test('getClockTime agrees with Intl for any time', () => {
  const formatter = new Intl.DateTimeFormat('en', {
    timeZone: 'Europe/Amsterdam',
    timeStyle: 'short',
    hourCycle: 'h23',
  });
  fc.assert(
    fc.property(timeArbitrary, time => {
      const [hour, minute] = formatter.format(time).split(':').map(Number);
      expect(getClockTime(time)).toEqual({ hour, minute });
    }),
    SEED,
  );
});

test('createLocalTime returns the requested day and clock time', () => {
  // 02:00 to 02:59 does not exist on the first day of summer time.
  const clockTimeArbitrary = fc.record({
    hour: fc.nat(23).filter(hour => hour !== 2),
    minute: fc.nat(59),
  });
  fc.assert(
    fc.property(
      timeArbitrary,
      fc.integer({ min: -1, max: 30 }),
      clockTimeArbitrary,
      (now, dayOffset, clockTime) => {
        const time = createLocalTime(now, dayOffset, clockTime);
        expect([calculateDayOffset(time, now), getClockTime(time)]).toEqual([
          dayOffset,
          clockTime,
        ]);
      },
    ),
    SEED,
  );
});

test('getEffectiveTime is within 30 s of expectedTime', () => {
  fc.assert(
    fc.property(
      timeArbitrary,
      fc.integer({ min: -600_000, max: 7_200_000 }),
      (time, delayMs) => {
        const effectiveTime = getEffectiveTime(
          formatIsoTime(time),
          formatIsoTime(time + delayMs),
        );
        expect(Math.abs(effectiveTime - time - delayMs)).toBeLessThanOrEqual(
          30_000,
        );
      },
    ),
    SEED,
  );
});

test.each([
  ['10:04', '10:00'],
  ['09:57', '09:57'],
])(
  'getDisplayedTime of 10:00 expected at %s returns %s',
  (expectedTime, displayedTime) => {
    expect(
      getDisplayedTime(createIsoTime('10:00'), createIsoTime(expectedTime)),
    ).toBe(parseTestTime(displayedTime));
  },
);
