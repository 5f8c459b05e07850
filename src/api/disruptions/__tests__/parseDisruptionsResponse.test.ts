import { parseTestTime } from '../../../../dev/testing/factories';
import {
  parseDisruptionsResponse,
  parsePlannedWorksResponse,
} from '../parseDisruptionsResponse';

const NOW = parseTestTime('10:00');
const SITUATION =
  'Door een wisselstoring: tussen Gouda en Woerden rijden er minder treinen.';

function createSection(description, stationNames) {
  return {
    section: { stations: stationNames.map(name => ({ name })) },
    consequence: { description },
  };
}

function createEntry(overrides = {}) {
  return {
    id: '1',
    type: 'DISRUPTION',
    isActive: true,
    title: 'Gouda - Woerden.',
    start: '2027-01-08T09:12:00+0100',
    timespans: [{ situation: { label: SITUATION } }],
    publicationSections: [
      createSection('minder treinen', ['Gouda', 'Woerden']),
    ],
    ...overrides,
  };
}

function createCalamity(overrides = {}) {
  return {
    id: '2',
    type: 'CALAMITY',
    title: 'Storm.',
    priority: 'PRIO_1',
    ...overrides,
  };
}

function parseEntry(entry) {
  return parseDisruptionsResponse([entry], NOW)[0];
}

test('parseDisruptionsResponse converts a disruption without an end', () => {
  expect(parseEntry(createEntry())).toEqual({
    id: '1',
    type: 'disruption',
    title: 'Minder treinen door een wisselstoring',
    section: 'Gouda – Woerden',
    start: '2027-01-08T08:12:00.000Z',
    end: null,
    text: SITUATION,
    isAnnouncement: false,
    stationNames: ['Gouda', 'Woerden'],
    alternativeTransport: null,
    additionalTravelTime: null,
    advices: [],
  });
});

test('MAINTENANCE has the type "works"', () => {
  expect(parseEntry(createEntry({ type: 'MAINTENANCE' })).type).toBe('works');
});

test('the title is the complete situation when the consequences differ', () => {
  const publicationSections = [
    createSection('minder treinen', []),
    createSection('geen treinen', []),
  ];
  expect(parseEntry(createEntry({ publicationSections })).title).toBe(
    SITUATION.slice(0, -1),
  );
});

test('the title is the section when the entry has no timespan', () => {
  expect(parseEntry(createEntry({ timespans: [] })).title).toBe(
    'Gouda – Woerden',
  );
});

test('the details are complete sentences', () => {
  const entry = createEntry({
    summaryAdditionalTravelTime: { label: 'De extra reistijd is 15 minuten.' },
    timespans: [
      {
        alternativeTransport: { label: 'er rijden bussen' },
        advices: ['Reis via Leiden.'],
      },
    ],
  });
  expect(parseEntry(entry)).toMatchObject({
    alternativeTransport: 'Er rijden bussen.',
    additionalTravelTime: 'De extra reistijd is 15 minuten.',
    advices: ['Reis via Leiden.'],
  });
});

test('the text omits a timespan that has ended', () => {
  const timespans = [
    { end: '2027-01-08T09:30:00+0100', situation: { label: 'Geen treinen.' } },
    {
      end: '2027-01-08T12:00:00+0100',
      situation: { label: 'Minder treinen.' },
    },
  ];
  expect(parseEntry(createEntry({ timespans })).text).toBe('Minder treinen.');
});

test('a calamity has plain text and no period or section', () => {
  const calamity = createCalamity({
    description: 'Er rijden geen treinen.',
    bodyItems: [
      { type: 'TEXT', content: { text: '<p>Stel je reis <b>uit</b>.</p>' } },
      { type: 'LINKS', content: { links: [] } },
    ],
  });
  expect(parseEntry(calamity)).toMatchObject({
    type: 'disruption',
    title: 'Storm',
    section: '',
    start: null,
    end: null,
    text: 'Er rijden geen treinen.\n\nStel je reis uit.',
    isAnnouncement: false,
  });
});

test('a calamity with priority PRIO_3 is an announcement', () => {
  expect(
    parseEntry(createCalamity({ priority: 'PRIO_3' })).isAnnouncement,
  ).toBe(true);
});

test.each([
  ['an unknown type', { type: 'STRIKE' }],
  ['an invalid start', { start: 'morgen' }],
  ['isActive false', { isActive: false }],
])('parseDisruptionsResponse omits an entry with %s', (_name, overrides) => {
  expect(
    parseDisruptionsResponse([createEntry(overrides), createCalamity()], NOW),
  ).toMatchObject([{ id: '2' }]);
});

test('parsePlannedWorksResponse returns only inactive works', () => {
  const entries = [
    createEntry({ id: 'resolved', isActive: false }),
    createEntry({ id: 'active', type: 'MAINTENANCE' }),
    createEntry({ id: 'planned', type: 'MAINTENANCE', isActive: false }),
  ];
  expect(parsePlannedWorksResponse(entries, NOW)).toMatchObject([
    { id: 'planned' },
  ]);
});

test('recurring works start at their next timespan while they are inactive', () => {
  const timespans = [
    { start: '2027-01-08T01:00:00+0100', end: '2027-01-08T05:00:00+0100' },
    { start: '2027-01-09T01:00:00+0100', end: '2027-01-09T05:00:00+0100' },
  ];
  const entry = createEntry({
    type: 'MAINTENANCE',
    isActive: false,
    timespans,
  });
  expect(parsePlannedWorksResponse([entry], NOW)[0].start).toBe(
    '2027-01-09T00:00:00.000Z',
  );
});
