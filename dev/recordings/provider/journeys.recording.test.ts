import { getTransitLegKey } from '../../../src/domain/journeys/journey';
import {
  calculateLegMinutes,
  isTransitLeg,
} from '../../../src/domain/journeys/leg';
import { createTestJourney } from '../../testing/factories';
import {
  createRecordedPlanRequest,
  listRecordings,
  readRecordingJson,
  replayPlan,
  replayRecording,
} from '../replayRecording';
import { DEFAULT_TRAVEL_OPTIONS } from '../../../src/domain/journeys/travelOptions';

function replayRefresh(file) {
  return replayRecording('refreshItinerary', file, provider =>
    provider.refreshJourney(createTestJourney()),
  );
}

function getRecordedIds(file) {
  return readRecordingJson(file).itineraries.map(itinerary => itinerary.id);
}

function getItineraryIds(journeys) {
  return journeys.flatMap(
    journey => journey.legs.find(leg => leg.itineraryId)?.itineraryId ?? [],
  );
}

function getJourneysWithSurplus({ journeys, earlierCursor, laterCursor }) {
  return [
    ...(earlierCursor?.surplusJourneys ?? []),
    ...journeys,
    ...(laterCursor?.surplusJourneys ?? []),
  ];
}

test.each(listRecordings('plan'))(
  '%s gives every itinerary, with named legs',
  async file => {
    const journeys = getJourneysWithSurplus(await replayPlan(file));
    const names = journeys
      .flatMap(journey => journey.legs)
      .flatMap(leg => [leg.fromName, leg.toName]);
    expect(getItineraryIds(journeys).sort()).toEqual(
      getRecordedIds(file).sort(),
    );
    expect(names.filter(name => ['', 'START', 'END'].includes(name))).toEqual(
      [],
    );
  },
);

test('the first journey between coordinates is 08:08–08:45 by tram 1 and bus 63', async () => {
  const { journeys } = await replayPlan(
    'motis-local/delft-plan-coordinates.json',
  );
  expect(journeys[0]).toMatchObject({
    departure: '2026-10-09T06:08:00.000Z',
    arrival: '2026-10-09T06:45:00.000Z',
    transfers: 1,
    legs: [
      { fromName: 'Thuis' },
      { mode: 'tram', line: '1' },
      { mode: 'walk' },
      { mode: 'bus', line: '63' },
      { toName: 'Werk' },
    ],
  });
});

test('the transfer walk lasts 2 minutes with 10 extra transfer minutes', async () => {
  const options = { ...DEFAULT_TRAVEL_OPTIONS, extraTransferMinutes: 10 };
  const { journeys } = await replayPlan(
    'motis-local/delft-plan-additional-transfer-time.json',
    { options },
  );
  expect(calculateLegMinutes(journeys[0].legs[1])).toBe(2);
});

test('bus 38 continues as bus 37 without a transfer', async () => {
  const { journeys } = await replayPlan(
    'motis-local/amsterdam-plan-stay-seated-split.json',
  );
  expect(journeys[0]).toMatchObject({
    transfers: 0,
    legs: [{ line: '38' }, { line: '37', isStaySeated: true }],
  });
});

test('two coordinates 150 m apart give one walk and no further page', async () => {
  expect(
    await replayPlan('motis-local/delft-plan-walk-only.json'),
  ).toMatchObject({
    journeys: [{ legs: [{ mode: 'walk', walkMeters: 187 }] }],
    earlierCursor: null,
    laterCursor: null,
  });
});

test.each([
  ['stop-ids', 'next-page', 'laterCursor'],
  ['stop-ids', 'previous-page', 'earlierCursor'],
  ['arrive-by', 'arrive-by-next-page', 'laterCursor'],
  ['arrive-by', 'arrive-by-previous-page', 'earlierCursor'],
])(
  'paging from %s into %s skips and repeats no journey',
  async (firstName, secondName, cursorName) => {
    const files = [firstName, secondName].map(
      name => `motis-local/delft-plan-${name}.json`,
    );
    const request = createRecordedPlanRequest(files[0]);
    const firstPage = await replayPlan(files[0]);
    const secondPage = await replayRecording('plan', files[1], provider =>
      provider.planJourney(request, firstPage[cursorName]),
    );

    const journeys = [
      ...firstPage.journeys,
      ...getJourneysWithSurplus(secondPage),
    ];
    expect(getItineraryIds(journeys)).toEqual(files.flatMap(getRecordedIds));
    expect(secondPage.journeys.length).toBeLessThanOrEqual(6);
  },
);

test.each(listRecordings('refreshItinerary'))(
  '%s gives exactly the matched legs',
  async file => {
    const expectedTripIds = readRecordingJson(file).legs.flatMap(
      leg => leg.tripId ?? [],
    );
    expect((await replayRefresh(file)).map(leg => leg.tripId)).toEqual(
      expectedTripIds,
    );
  },
);

test.each([
  [
    'delayed',
    [
      {
        depPlanned: '2026-10-09T06:04:00.000Z',
        depExpected: '2026-10-09T06:11:00.000Z',
      },
    ],
  ],
  ['platform-change', [{ platform: '4', plannedPlatform: '3' }]],
  [
    'skipped-stop',
    [{ fromName: 'Delft', isFromSkipped: true, cancelled: false }],
  ],
  [
    'cancelled',
    [{ cancelled: true, isFromSkipped: false, isToSkipped: false }],
  ],
  [
    'missed-transfer',
    [
      { arrExpected: '2026-10-09T06:34:00.000Z' },
      { depPlanned: '2026-10-09T06:24:00.000Z' },
    ],
  ],
])(
  'the refresh "%s" gives live fields for the legs of its plan',
  async (name, expectedLegs) => {
    const { journeys } = await replayPlan(
      `motis-local/delft-plan-before-${name}.json`,
    );
    const legs = await replayRefresh(`motis-local/delft-refresh-${name}.json`);

    const plannedKeys = journeys.map(journey =>
      journey.legs.filter(isTransitLeg).map(getTransitLegKey),
    );
    expect(plannedKeys).toContainEqual(legs.map(getTransitLegKey));
    expect(legs).toMatchObject(expectedLegs);
  },
);
