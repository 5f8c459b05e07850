import {
  createWireEntry,
  createWireSection,
  createWireTransport,
  createWireWorks,
} from '../../../../dev/testing/disruptionFactories';
import {
  createIsoTime,
  parseTestTime,
} from '../../../../dev/testing/factories';
import { parseDisruptionsResponse } from '../parseDisruptionsResponse';

const NOW = parseTestTime('10:00');
const NORTHERN_LINE = ['Zwolle', 'Meppel', 'Assen', 'Groningen'];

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
  return parseDisruptionsResponse([entry], NOW).disruptions[0];
}

function parsePhase(options) {
  return parseEntry(createWireEntry(options)).phases[0];
}

function getSectionNames({ sections }) {
  return sections.map(({ stations }) => stations.map(({ name }) => name));
}

test('parseDisruptionsResponse converts a disruption without an end', () => {
  expect(parseEntry(createWireEntry({ id: '1' }))).toMatchObject({
    id: '1',
    type: 'disruption',
    title: 'Minder treinen door een seinstoring',
    section: 'Utrecht Centraal – Gouda',
    start: '2027-01-08T08:12:00.000Z',
    end: null,
    text: 'Door een seinstoring: tussen Utrecht Centraal en Gouda rijden er minder treinen.',
    isAnnouncement: false,
    stationNames: ['Utrecht Centraal', 'Woerden', 'Gouda'],
  });
});

test('MAINTENANCE has the type "works", and a title without the obvious cause', () => {
  expect(parseEntry(createWireWorks({ isActive: true }))).toMatchObject({
    type: 'works',
    title: 'Bussen in plaats van treinen',
  });
});

test.each([
  ['Dit duurt zeker tot 11:00 uur.', { endKind: 'lowerBound' }],
  ['Dit duurt ten\u00a0minste tot 11:00 uur.', { endKind: 'lowerBound' }],
  ['De duur is onbekend. Om 11:00 uur volgt meer informatie.', { end: null }],
])('the expected duration "%s" gives %j', (description, expectedFields) => {
  const entry = createWireEntry({
    end: createIsoTime('11:00'),
    expectedDuration: { description },
  });
  expect(parseEntry(entry)).toMatchObject(expectedFields);
});

test('an empty end is valid', () => {
  const entry = createWireEntry({ periods: [[createIsoTime('09:00'), '']] });
  expect(parseEntry(entry).end).toBeNull();
});

test.each([
  [
    'Tussen A en B rijden er geen treinen door een aanrijding.',
    'Geen treinen door een aanrijding',
  ],
  [
    'Door een evenement: van, via en naar A is de dienstregeling aangepast.',
    'Aangepaste dienstregeling door een evenement',
  ],
  [
    'Door ijzel: tussen A en B rijden er bussen en van B naar C rijden er minder treinen.',
    'Bussen in plaats van treinen, minder treinen door ijzel',
  ],
  ['Tussen A en B zijn de beperkingen voorbij.', 'De beperkingen zijn voorbij'],
  ['De lift is buiten gebruik.', 'De lift is buiten gebruik'],
])('"%s" has the title "%s"', (situation, expectedTitle) => {
  expect(parsePhase({ situation }).title).toBe(expectedTitle);
});

test('the title is the section when the entry has no timespan', () => {
  expect(parseEntry(createWireEntry({ timespans: [] })).title).toBe(
    'Utrecht Centraal – Gouda',
  );
});

test.each([
  ['Zwolle-Assen', 'Zwolle – Assen'],
  ['Zwolle - Assen.; Zwolle - Meppel.', 'Zwolle – Assen, Zwolle – Meppel'],
  ["Ede-Wageningen-'s-Hertogenbosch", "Ede-Wageningen – 's-Hertogenbosch"],
])('the source title "%s" gives the section "%s"', (title, expectedSection) => {
  const entry = createWireEntry({
    title,
    stationNames: ['Ede-Wageningen', 'Zwolle'],
  });
  expect(parseEntry(entry).section).toBe(expectedSection);
});

test.each([
  [
    'Tussen Meppel en Groningen rijden er bussen.',
    [['Meppel', 'Assen', 'Groningen']],
  ],
  ['Van Assen naar Meppel rijden er bussen.', [['Assen', 'Meppel']]],
  ['Van, via en naar Assen rijden er geen treinen.', [['Assen']]],
  [
    'Tussen Zwolle en Meppel rijden er bussen en tussen Assen en Groningen rijden er bussen.',
    [
      ['Zwolle', 'Meppel'],
      ['Assen', 'Groningen'],
    ],
  ],
  [
    'Tussen Zwolle en Meppel rijden er bussen. Tussen Assen en Groningen rijden er minder treinen.',
    [
      ['Zwolle', 'Meppel'],
      ['Assen', 'Groningen'],
    ],
  ],
  [
    'Door ijzel rijden er tussen Meppel en Assen geen treinen.',
    [['Meppel', 'Assen']],
  ],
  [
    'Door ijzel rijden er geen treinen tussen Meppel en Assen.',
    [['Meppel', 'Assen']],
  ],
  [
    'Er rijden bussen tussen Meppel en Assen door ijzel.',
    [['Meppel', 'Assen']],
  ],
  ['Er is hinder.', [NORTHERN_LINE]],
])('"%s" affects %j', (situation, expectedNames) => {
  expect(
    getSectionNames(parsePhase({ situation, stationNames: NORTHERN_LINE })),
  ).toEqual(expectedNames);
});

test('a translated station name falls back on the section of the consequence', () => {
  const phase = parsePhase({
    situation: 'Tussen Herzogenrath en Aken rijden er bussen.',
    publicationSections: [
      {
        section: createWireSection(['Heerlen', 'Herzogenrath', 'Aachen Hbf']),
        consequence: {
          section: createWireSection(['Herzogenrath', 'Aachen Hbf']),
        },
      },
    ],
  });
  expect(getSectionNames(phase)).toEqual([['Herzogenrath', 'Aachen Hbf']]);
});

test.each([
  ['Tussen Meppel en Assen rijden er bussen.', 'Tussen Meppel en Assen'],
  ['Tussen Groningen en Zwolle rijden er bussen.', null],
])(
  'on Zwolle – Groningen, "%s" has the location %j',
  (situation, expectedLocation) => {
    expect(
      parsePhase({ situation, stationNames: NORTHERN_LINE }).location,
    ).toBe(expectedLocation);
  },
);

test('the details are complete sentences', () => {
  const phase = parsePhase({
    summaryAdditionalTravelTime: { label: 'De extra reistijd is 15 minuten.' },
    alternativeTransportTimespans: createWireTransport('er rijden bussen'),
    advices: ['Reis via Leiden.'],
  });
  expect(phase).toMatchObject({
    alternativeTransport: 'Er rijden bussen.',
    additionalTravelTime: 'De extra reistijd is 15 minuten.',
    advices: ['Reis via Leiden.'],
  });
});

test('the text omits a timespan that has ended', () => {
  const periods = [
    [createIsoTime('08:00'), createIsoTime('09:30'), 'Geen treinen.'],
    [createIsoTime('09:30'), createIsoTime('12:00'), 'Minder treinen.'],
  ];
  expect(parseEntry(createWireEntry({ periods })).text).toBe('Minder treinen.');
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
  ['an unknown type', false, { type: 'STRIKE' }],
  ['an invalid start', false, { start: 'morgen' }],
  ['isActive false', true, { isActive: false }],
])(
  'an entry with %s is omitted, and isComplete is %s',
  (_name, isComplete, fields) => {
    expect(
      parseDisruptionsResponse(
        [createWireEntry(fields), createCalamity()],
        NOW,
      ),
    ).toMatchObject({ disruptions: [{ id: '2' }], isComplete });
  },
);

test('scope "planned" returns active and inactive works', () => {
  const entries = [
    createWireEntry(),
    createWireWorks({ id: 'active', isActive: true }),
    createWireWorks({ id: 'inactive' }),
  ];
  expect(
    parseDisruptionsResponse(entries, NOW, 'planned').disruptions,
  ).toMatchObject([{ id: 'active' }, { id: 'inactive' }]);
});
