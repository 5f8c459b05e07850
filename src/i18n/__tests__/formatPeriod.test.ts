import {
  createWireEntry,
  createWireWorks,
  parseWireEntry,
} from '../../../dev/testing/disruptionFactories';
import { createIsoTime, parseTestTime } from '../../../dev/testing/factories';
import { findCurrentPhase } from '../../domain/disruptions/disruptions';
import { formatDatedPeriod, formatPeriod } from '../formatPeriod';

const now = parseTestTime('09:58');

function selectCurrentPhase(wireEntry) {
  const disruption = parseWireEntry(wireEntry);
  return { disruption, phase: findCurrentPhase(disruption, now) };
}

/** Each range is "DD HH:MM/DD HH:MM" in January 2027, optionally followed by "/situation". */
function selectWorks(ranges) {
  const parseTime = text => `2027-01-${text.replace(' ', 'T')}:00+0100`;
  const periods = ranges
    .map(range => range.split('/'))
    .map(([start, end, situation]) => [
      parseTime(start),
      end && parseTime(end),
      situation,
    ]);
  return selectCurrentPhase(createWireWorks({ periods }));
}

test.each([
  ['Dit duurt tot ongeveer 11:30 uur.', '11:30', 'tot ongeveer 11:30'],
  ['Dit duurt ten minste tot 11:00 uur.', '11:00', 'ten minste tot 11:00'],
  ['Dit duurt de rest van de dag.', '23:10', 'de rest van de dag'],
  ['De duur is nog onbekend.', '23:10', 'eindtijd onbekend'],
  ['Dit duurt tot ongeveer 9:45 uur.', '09:45', 'zou tot 09:45 duren'],
  ['Dit duurt ten minste tot 9:45 uur.', '09:45', 'eindtijd onbekend'],
])(
  'a disruption with "%s" and end %s reads "%s"',
  (description, end, expectedText) => {
    const entry = createWireEntry({
      periods: [[createIsoTime('09:12'), createIsoTime(end)]],
      expectedDuration: { description },
    });
    expect(formatPeriod(selectCurrentPhase(entry), now)).toBe(
      `Sinds 09:12 · ${expectedText}`,
    );
  },
);

test('the end of a disruption before FIRST_TRAIN_MINUTES reads "vannacht"', () => {
  const entry = createWireEntry({
    periods: [[createIsoTime('03:29'), '2027-01-09T02:00:00+0100']],
  });
  expect(formatPeriod(selectCurrentPhase(entry), now)).toBe(
    'Sinds 03:29 · tot ongeveer vannacht 02:00',
  );
});

test.each([
  ['Za 16 en zo 17 jan', ['16 04:00/18 02:00']],
  ['Ma 18 t/m do 21 jan', ['18 01:00/21 23:59']],
  ['Zo 17 jan', ['17 01:00/18 05:00']],
  ['Ma 18 jan 20:00 t/m wo 20 jan', ['18 20:00/21 05:00']],
  ['Za 16 jan 04:00 tot ma 18 jan 12:00', ['16 04:00/18 12:00']],
  ['Za 16 jan 01:00 – 05:00', ['16 01:00/16 05:00']],
  ['Vannacht 01:00 – 05:00', ['09 01:00/09 05:00']],
  ['Nu tot 16:00', ['08 09:12/08 16:00']],
  ['Nu t/m zo 10 jan', ['04 04:00/11 02:00']],
  ['Sinds 09:12 · eindtijd onbekend', ['08 09:12/']],
  [
    'Vanavond en morgen, 22:00 – 02:00',
    ['07 22:00/08 02:00', '08 22:00/09 02:00', '09 22:00/10 02:00'],
  ],
  [
    'Ma 11 t/m wo 13 jan, dagelijks 22:00 – 02:00',
    ['11 22:00/12 02:00', '12 22:00/13 02:00', '13 22:00/14 02:00'],
  ],
  ['Zo 17 jan, en nog 1 periode', ['17 01:00/18 02:00', '24 01:00/25 02:00']],
  [
    'Nu tot 22:30, en nog 1 periode t/m zo 10 jan',
    ['08 04:00/08 22:30/Fase 1', '08 22:31/11 02:00/Fase 2'],
  ],
])('works read "%s" for the timespans %j', (expectedText, ranges) => {
  expect(formatPeriod(selectWorks(ranges), now)).toBe(expectedText);
});

test('a distant day has its year', () => {
  const entry = createWireWorks({
    periods: [[createIsoTime('09:12'), '2027-12-11T23:59:00+0100']],
  });
  expect(formatPeriod(selectCurrentPhase(entry), now)).toBe(
    'Nu t/m za 11 dec 2027',
  );
});

test('formatDatedPeriod uses no relative day', () => {
  expect(formatDatedPeriod(selectWorks(['08 22:00/09 02:00']), now)).toBe(
    'Vr 8 jan 22:00 tot za 9 jan 02:00',
  );
});

test('a calamity has no period', () => {
  const entry = { id: '1', type: 'CALAMITY', title: 'Storm' };
  expect(formatPeriod(selectCurrentPhase(entry), now)).toBeNull();
});
