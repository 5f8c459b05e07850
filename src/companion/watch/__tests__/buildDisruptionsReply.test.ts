import {
  createDisruption,
  createIsoTime,
  parseTestTime,
} from '../../../../dev/testing/factories';
import { buildDisruptionsReply } from '../buildDisruptionsReply';

function buildItems(...disruptions) {
  return buildDisruptionsReply(
    disruptions.map(createDisruption),
    parseTestTime('10:00'),
  ).items;
}

describe('buildDisruptionsReply', () => {
  test('lists disruptions, then announcements, then works', () => {
    const items = buildItems({ type: 'works' }, { isAnnouncement: true }, {});
    expect(items.map(item => item.kind)).toEqual([
      'disruption',
      'announcement',
      'works',
    ]);
  });

  test('omits works that have ended or not started', () => {
    expect(
      buildItems(
        { type: 'works', end: createIsoTime('09:30') },
        { type: 'works', start: createIsoTime('22:00') },
      ),
    ).toEqual([]);
  });

  test.each([
    ['Sinds vr 8 jan 09:12', { end: createIsoTime('11:00') }],
    ['Tot vr 8 jan 23:00', { type: 'works', end: createIsoTime('23:00') }],
    [null, { start: null }],
  ])('returns periodText %p', (periodText, fields) => {
    expect(buildItems(fields)[0].periodText).toBe(periodText);
  });

  test('appends the alternative transport, the extra time and the advices to the text', () => {
    const [item] = buildItems({
      text: 'Geen treinen.',
      alternativeTransport: 'Er rijden bussen.',
      additionalTravelTime: 'De extra reistijd is 30 minuten.',
      advices: ['Reis via Leiden.'],
    });
    expect(item.text.split('\n\n')).toEqual([
      'Geen treinen.',
      'Er rijden bussen.',
      'De extra reistijd is 30 minuten.',
      'Reis via Leiden.',
    ]);
  });

  test('truncates text after 1000 characters without splitting a surrogate pair', () => {
    const [item] = buildItems({ text: `${'a'.repeat(999)}🚆🚆` });
    expect(item.text).toBe(`${'a'.repeat(999)}🚆…`);
  });
});
