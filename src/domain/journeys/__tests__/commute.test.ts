import {
  createIsoTime,
  createLocation,
  parseTestTime,
} from '../../../../dev/testing/factories';
import { selectCommute } from '../commute';
import type { Coordinates, Place, PlaceSlot } from '../../types';

function createPlace(slot: PlaceSlot, lat: number): Place {
  return {
    slot,
    location: createLocation({ lat }),
    updatedAt: createIsoTime('08:00'),
  };
}

const home = createPlace('home', 52.3);
const work = createPlace('work', 52.4);
const school = createPlace('school', 52.5);

function getDirection(
  places: Place[],
  position: Coordinates | null,
  clockTime: string,
) {
  const commute = selectCommute(places, position, parseTestTime(clockTime));
  return commute && `${commute.origin.slot} to ${commute.destination.slot}`;
}

describe('selectCommute', () => {
  test.each([
    ['work to home', '03:59'],
    ['home to work', '04:00'],
    ['home to work', '11:59'],
    ['work to home', '12:00'],
  ])('returns %s at %s without a position', (expectedDirection, clockTime) => {
    expect(getDirection([home, school, work], null, clockTime)).toBe(
      expectedDirection,
    );
  });

  test('uses school when work is not set', () => {
    expect(getDirection([home, school], null, '08:00')).toBe('home to school');
  });

  test('returns the way home in the morning when position is at school', () => {
    expect(getDirection([home, school, work], school.location, '09:00')).toBe(
      'school to home',
    );
  });

  test('returns the outward direction in the afternoon when position is at home', () => {
    expect(getDirection([home, work], home.location, '14:00')).toBe(
      'home to work',
    );
  });

  test('uses the clock when position is at none of the places', () => {
    expect(getDirection([home, work], school.location, '08:00')).toBe(
      'home to work',
    );
  });

  test.each([[[home]], [[work, school]]])(
    'returns null without both ends (%#)',
    places => {
      expect(getDirection(places, null, '08:00')).toBeNull();
    },
  );
});
