import {
  createIsoTime,
  parseTestTime,
} from '../../../../dev/testing/factories';
import { createDirectJourney } from '../../../../dev/testing/journeyFactories';
import { mergeJourneys, findFastestJourney } from '../journeyList';

const NOW = parseTestTime('09:58');
const slowJourney = createDirectJourney('10:00', '10:45');
const fastJourney = createDirectJourney('10:10', '10:40');
const laterFastJourney = createDirectJourney('10:40', '11:10');

describe('mergeJourneys', () => {
  test('puts an earlier page first', () => {
    expect(mergeJourneys([fastJourney], [slowJourney])).toEqual([
      slowJourney,
      fastJourney,
    ]);
  });

  test('sorts pages that overlap in time', () => {
    expect(
      mergeJourneys([slowJourney, laterFastJourney], [fastJourney]),
    ).toEqual([slowJourney, fastJourney, laterFastJourney]);
  });

  test('lists a journey once when the next page repeats it with a delay', () => {
    const delayedCopy = createDirectJourney('10:10', '10:40', {
      depExpected: createIsoTime('10:12'),
    });

    const journeys = mergeJourneys(
      [fastJourney],
      [delayedCopy, laterFastJourney],
    );

    expect(journeys).toEqual([fastJourney, laterFastJourney]);
  });
});

describe('findFastestJourney', () => {
  test('returns the first journey with the shortest duration', () => {
    expect(
      findFastestJourney([slowJourney, fastJourney, laterFastJourney], NOW),
    ).toBe(fastJourney);
  });

  test('ignores departed and cancelled journeys', () => {
    const departedJourney = createDirectJourney('09:50', '10:00');
    const cancelledJourney = createDirectJourney('10:05', '10:15', {
      cancelled: true,
    });

    expect(
      findFastestJourney(
        [departedJourney, slowJourney, cancelledJourney, fastJourney],
        NOW,
      ),
    ).toBe(fastJourney);
  });

  test('returns null when all durations are equal', () => {
    expect(findFastestJourney([fastJourney, laterFastJourney], NOW)).toBeNull();
  });
});
