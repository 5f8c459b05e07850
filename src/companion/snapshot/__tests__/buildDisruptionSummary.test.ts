import { createDisruption } from '../../../../dev/testing/createDisruption';
import {
  createWireEntry,
  getStationCoordinates,
  parseWireEntry,
} from '../../../../dev/testing/disruptionFactories';
import {
  createFavourite,
  createIsoTime,
  parseTestTime,
} from '../../../../dev/testing/factories';
import { ProviderError } from '../../../services/ProviderError';
import { buildDisruptionSummary } from '../buildDisruptionSummary';

const receivedAt = parseTestTime('10:00');

function buildSummary(items, { favourites = [], isComplete = true } = {}) {
  const value = { disruptions: items.map(createDisruption), isComplete };
  return buildDisruptionSummary(
    { status: 'fulfilled', value: { value, receivedAt } },
    { favourites, savedJourneys: [] },
  );
}

describe('buildDisruptionSummary', () => {
  test('does not count works, announcements, or resolved or future disruptions', () => {
    const summary = buildSummary([
      {},
      { type: 'works' },
      { isAnnouncement: true },
      { isResolved: true },
      { start: createIsoTime('18:00') },
    ]);
    expect(summary).toMatchObject({ count: 1, summaryText: '1 treinstoring' });
  });

  test('returns the first 2 of 3 headlines', () => {
    const summary = buildSummary([
      { section: 'A' },
      { section: 'B' },
      { section: 'C' },
    ]);
    expect(summary).toMatchObject({
      count: 3,
      headlines: [{ title: 'A' }, { title: 'B' }],
    });
  });

  test('uses the title as the headline when section is empty', () => {
    expect(buildSummary([{ section: '', title: 'Storm' }]).headlines).toEqual([
      { title: 'Storm', subtitle: null },
    ]);
  });

  test('returns "Geen treinstoringen" for an empty list', () => {
    expect(buildSummary([])).toMatchObject({
      count: 0,
      summaryText: 'Geen treinstoringen',
    });
  });

  test('does not claim an absence when a row was invalid', () => {
    expect(buildSummary([], { isComplete: false })).toMatchObject({
      count: null,
      summaryText: 'Tijdelijk niet beschikbaar',
    });
  });

  test('leads with the disruption at a favourite station', () => {
    const items = [
      createWireEntry(),
      createWireEntry({ stationNames: ['Zwolle', 'Meppel'] }),
    ].map(parseWireEntry);
    const favourite = createFavourite({
      stopName: 'Meppel',
      modes: ['train'],
      ...getStationCoordinates('Meppel'),
    });
    expect(
      buildSummary(items, { favourites: [favourite] }).headlines[0].title,
    ).toBe('Zwolle – Meppel');
  });

  test('expires 2 hours after the update', () => {
    expect(buildSummary([]).expiryEpochSeconds).toBe(
      parseTestTime('12:00') / 1000,
    );
  });

  test.each([
    ['notConfigured', 'Niet beschikbaar'],
    ['server', 'Tijdelijk niet beschikbaar'],
    ['network', 'Tijdelijk niet beschikbaar'],
  ])('returns no count for a %s error', (kind, summaryText) => {
    const reason = new ProviderError(kind, 'Simulated error');
    expect(
      buildDisruptionSummary(
        { status: 'rejected', reason },
        { favourites: [], savedJourneys: [] },
      ),
    ).toMatchObject({
      count: null,
      updatedAt: null,
      summaryText,
    });
  });
});
