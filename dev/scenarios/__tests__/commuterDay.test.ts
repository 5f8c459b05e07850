import { findActiveJourney } from '../../../src/domain/guidance/guidance';
import { createCommuterDay } from '../commuterDay';

test.each([
  '2027-01-12T03:00:00+01:00',
  '2027-01-12T08:10:00+01:00',
  '2027-01-12T12:00:00+01:00',
  '2027-01-15T23:59:00+01:00',
  '2027-03-28T15:00:00+02:00',
])(
  'at %s, no saved journey of the commuter replaces the commute card',
  isoTime => {
    const now = Date.parse(isoTime);

    const { savedJourneys } = createCommuterDay(now);

    expect(savedJourneys.length).toBeGreaterThanOrEqual(4);
    expect(findActiveJourney(savedJourneys, now)).toBeNull();
  },
);
