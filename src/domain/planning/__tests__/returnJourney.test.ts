import {
  createTransitLeg,
  createWalkLeg,
  createLocation,
  createTestJourney,
  parseTestTime,
} from '../../../../dev/testing/factories';
import { createReturnSearch } from '../returnJourney';

const journey = createTestJourney();

function createSearch(clockTime: string, outboundJourney = journey) {
  return createReturnSearch(
    outboundJourney,
    parseTestTime(clockTime),
    'Vertrekpunt',
  );
}

describe('createReturnSearch', () => {
  test('swaps the ends', () => {
    expect(createSearch('09:00')).toMatchObject({
      from: journey.to,
      to: journey.from,
    });
  });

  test('departs at 11:30 for a future arrival at 10:27', () => {
    expect(createSearch('09:00').time).toBe(parseTestTime('11:30'));
  });

  test('departs now after the arrival', () => {
    expect(createSearch('10:30').time).toBeNull();
  });

  test('ends with the reverse of the ride to the first stop', () => {
    const ride = createWalkLeg({
      mode: 'bike',
      streetNames: ['Kerkstraat', 'Leidsestraat'],
    });

    expect(
      createSearch('09:00', createTestJourney([ride, createTransitLeg()])),
    ).toMatchObject({
      streetModes: { from: 'walk', to: 'bike' },
      parkedBikeLeg: {
        from: ride.to,
        to: ride.from,
        streetNames: ['Leidsestraat', 'Kerkstraat'],
      },
    });
  });

  test('starts by bike after a ride for the whole way', () => {
    const ride = createTestJourney([createWalkLeg({ mode: 'bike' })]);

    expect(createSearch('09:00', ride)).toMatchObject({
      streetModes: { from: 'bike', to: 'walk' },
      parkedBikeLeg: undefined,
    });
  });

  test('turns a device position into a named address', () => {
    const from = createLocation({ type: 'gps', label: 'Huidige locatie' });

    expect(createSearch('09:00', { ...journey, from }).to).toEqual({
      ...from,
      type: 'address',
      label: 'Vertrekpunt',
    });
  });
});
