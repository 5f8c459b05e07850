import fc from 'fast-check';
import { createWalkingJourney } from '../../../../dev/testing/planFactories';
import { removeDominatedJourneys } from '../removeDominatedJourneys';

const longWalk = createWalkingJourney(0, 40, 24);

test.each([
  [0, 40, 14, true],
  [5, 35, 2, true],
  [0, 40, 15, false],
  [-1, 40, 2, false],
  [0, 41, 2, false],
])(
  'a journey from minute %i to %i with a walk of %i replaces one from 0 to 40 with a walk of 24: %s',
  (start, end, walkMinutes, isOmitted) => {
    const journeys = removeDominatedJourneys([
      longWalk,
      createWalkingJourney(start, end, walkMinutes),
    ]);
    expect(journeys.includes(longWalk)).toBe(!isOmitted);
  },
);

test('a cancelled journey replaces no other', () => {
  const cancelledJourney = createWalkingJourney(5, 35, 2, { cancelled: true });
  expect(removeDominatedJourneys([longWalk, cancelledJourney])).toHaveLength(2);
});

test('removeDominatedJourneys agrees with a pairwise comparison for any list', () => {
  const input = fc.record({
    start: fc.nat(10),
    end: fc.integer({ min: 50, max: 60 }),
    walk: fc.integer({ min: 1, max: 30 }),
  });
  fc.assert(
    fc.property(fc.array(input), inputs => {
      const journeys = inputs.map(({ start, end, walk }) =>
        createWalkingJourney(start, end, walk),
      );
      const isDominated = ({ start, end, walk }) =>
        inputs.some(
          other =>
            other.start >= start && other.end <= end && other.walk <= walk - 10,
        );
      expect(removeDominatedJourneys(journeys)).toEqual(
        journeys.filter((_, index) => !isDominated(inputs[index])),
      );
    }),
    { seed: 1 },
  );
});
