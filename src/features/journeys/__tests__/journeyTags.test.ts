import { createTestJourney } from '../../../../dev/testing/factories';
import { createDirectJourney } from '../../../../dev/testing/journeyFactories';
import { listJourneyTags } from '../journeyTags';

test.each([
  ['01:30', '04:50', ['3 u 20 min wachten in de nacht']],
  ['11:30', '14:50', []],
])(
  'a wait from %s to %s has the tags %j',
  (startTime, endTime, expectedLabels) => {
    const legs = [startTime, endTime].flatMap(
      time => createDirectJourney(time, time).legs,
    );

    const tags = listJourneyTags(createTestJourney(legs), null);

    expect(tags.map(tag => tag.label)).toEqual(expectedLabels);
  },
);
