import { parseTestTime } from '../../../../dev/testing/factories';
import { createDirectJourney } from '../../../../dev/testing/journeyFactories';
import { DAY_MS } from '../../time/time';
import { groupSavedJourneys } from '../savedJourneys';

const journeys = [
  createDirectJourney('07:00', '07:30'),
  createDirectJourney('08:00', '08:30'),
  createDirectJourney('10:00', '10:30'),
  createDirectJourney('10:15', '10:45'),
  createDirectJourney('17:00', '17:30'),
];

describe('groupSavedJourneys', () => {
  const groups = groupSavedJourneys(journeys, parseTestTime('09:58'));

  test('returns the first imminent journey as active', () => {
    expect(groups.active).toBe(journeys[2]);
  });

  test('returns the other future journeys as upcoming', () => {
    expect(groups.upcoming).toEqual([journeys[3], journeys[4]]);
  });

  test('returns ended journeys with the most recent first', () => {
    expect(groups.ended).toEqual([journeys[1], journeys[0]]);
  });

  test('returns the journeys that ended more than 7 days ago as old', () => {
    const { old } = groupSavedJourneys(
      journeys,
      parseTestTime('08:30') + 7 * DAY_MS,
    );

    expect(old).toEqual([journeys[0]]);
  });
});
