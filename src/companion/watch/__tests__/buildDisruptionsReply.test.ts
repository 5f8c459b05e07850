import { createDisruption } from '../../../../dev/testing/createDisruption';
import {
  createTrainLeg,
  createWireEntry,
  createWireTransport,
  createWireWorks,
  parseWireEntry,
} from '../../../../dev/testing/disruptionFactories';
import {
  createTestJourney,
  parseTestTime,
} from '../../../../dev/testing/factories';
import { buildDisruptionsReply } from '../buildDisruptionsReply';

const disruption = parseWireEntry(createWireEntry());

function createWorks(start, end, options = {}) {
  const periods = [
    [`2027-01-08T${start}:00+0100`, `2027-01-08T${end}:00+0100`],
  ];
  return parseWireEntry(createWireWorks({ periods, ...options }));
}

function buildReply(
  disruptions,
  { savedJourneys = [], isComplete = true } = {},
) {
  return buildDisruptionsReply(
    { value: { disruptions, isComplete }, receivedAt: parseTestTime('10:00') },
    { favourites: [], savedJourneys },
  );
}

describe('buildDisruptionsReply', () => {
  test('lists disruptions, then announcements, then works', () => {
    const { items } = buildReply([
      createWorks('01:00', '23:00'),
      createDisruption({ isAnnouncement: true }),
      disruption,
    ]);
    expect(items.map(item => item.kind)).toEqual([
      'disruption',
      'announcement',
      'works',
    ]);
  });

  test('leads with the works that affect a saved journey', () => {
    const savedJourneys = [
      createTestJourney([createTrainLeg(['Zwolle', 'Meppel'])]),
    ];
    const { items } = buildReply([disruption, createWorks('01:00', '23:00')], {
      savedJourneys,
    });
    expect(items.map(item => item.kind)).toEqual(['works', 'disruption']);
  });

  test('omits works that have ended or not started', () => {
    expect(
      buildReply([createWorks('01:00', '09:30'), createWorks('22:00', '23:30')])
        .items,
    ).toEqual([]);
  });

  test('does not claim an absence when a row was invalid', () => {
    expect(buildReply([], { isComplete: false }).code).toBe('unavailable');
  });

  test.each([
    [/^Sinds vr 8 jan 09:12/, disruption],
    [/^Vr 8 jan 01:00 tot 23:00$/, createWorks('01:00', '23:00')],
  ])('names the date in the period %p', (expectedText, item) => {
    expect(buildReply([item]).items[0].periodText).toMatch(expectedText);
  });

  test('includes the replacement buses, their stops and the advices in the text', () => {
    const works = createWorks('01:00', '23:00', {
      advices: ['Reis via Assen.'],
      alternativeTransportTimespans: createWireTransport(
        'er rijden snelbussen',
        { Zwolle: 'Busstation' },
      ),
    });
    expect(buildReply([works]).items[0].text.split('\n\n').slice(1)).toEqual([
      'Er rijden snelbussen.',
      'Reis via Assen.',
      'Zwolle: Busstation',
    ]);
  });

  test('truncates text after 1000 characters without splitting a surrogate pair', () => {
    const { items } = buildReply([
      createDisruption({ text: `${'a'.repeat(999)}🚆🚆` }),
    ]);
    expect(items[0].text).toBe(`${'a'.repeat(999)}🚆…`);
  });
});
