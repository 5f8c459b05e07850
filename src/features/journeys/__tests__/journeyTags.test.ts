import {
  createIsoTime,
  createTestJourney,
} from '../../../../dev/testing/factories';
import {
  createDirectJourney,
  createTransferJourney,
} from '../../../../dev/testing/journeyFactories';
import {
  listDelayTags,
  listJourneyTags,
  listLaterDelayTags,
} from '../journeyTags';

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

test.each([
  ['10:02', []],
  ['10:03', ['Tram 2 +3']],
])(
  'listDelayTags for an arrival of 10:00 expected at %s returns %j',
  (arrival, expectedLabels) => {
    const { legs } = createTransferJourney({
      arrExpected: createIsoTime(arrival),
    });

    expect(listDelayTags(legs).map(tag => tag.label)).toEqual(expectedLabels);
  },
);

test('listDelayTags omits a cancelled vehicle', () => {
  const { legs } = createTransferJourney({
    arrExpected: createIsoTime('10:09'),
    cancelled: true,
  });

  expect(listDelayTags(legs)).toEqual([]);
});

test('listLaterDelayTags omits a delay that the first boarding already has', () => {
  const { legs } = createTransferJourney({
    depExpected: createIsoTime('09:49'),
    arrExpected: createIsoTime('10:04'),
  });

  expect(listLaterDelayTags(legs)).toEqual([]);
});
