import { createIsoTime } from '../../../../dev/testing/factories';
import { createTransferJourney } from '../../../../dev/testing/journeyFactories';
import { getTransfer } from '../transfers';

const TRAM_INDEX = 1;
const TRAIN_INDEX = 3;

test.each([
  { arrival: '10:00', spareMinutes: 2, risk: 'safe' },
  { arrival: '10:01', spareMinutes: 1, risk: 'tight' },
  { arrival: '10:02', spareMinutes: 0, risk: 'tight' },
  { arrival: '10:03', spareMinutes: -1, risk: 'missed' },
  { arrival: '10:07', spareMinutes: -5, risk: 'missed' },
])(
  'getTransfer returns $risk for an arrival at $arrival, a 3-minute walk and a departure at 10:05',
  ({ arrival, ...expectedTransfer }) => {
    const { legs } = createTransferJourney({
      arrExpected: createIsoTime(arrival),
    });

    expect(getTransfer(legs, TRAIN_INDEX)).toMatchObject(expectedTransfer);
  },
);

test('getTransfer adds the delay of the departing vehicle to spareMinutes', () => {
  const { legs } = createTransferJourney(
    {},
    { depExpected: createIsoTime('10:10') },
  );

  expect(getTransfer(legs, TRAIN_INDEX)?.spareMinutes).toBe(7);
});

test('getTransfer returns null for the first vehicle', () => {
  expect(getTransfer(createTransferJourney().legs, TRAM_INDEX)).toBeNull();
});

test('getTransfer returns null for a stay-seated leg', () => {
  const { legs } = createTransferJourney({}, { isStaySeated: true });

  expect(getTransfer(legs, TRAIN_INDEX)).toBeNull();
});

test('getTransfer returns safe for a planned transfer without spare minutes', () => {
  const { legs } = createTransferJourney(
    {},
    { depPlanned: createIsoTime('10:03') },
  );

  expect(getTransfer(legs, TRAIN_INDEX, 'fast')).toMatchObject({
    totalMinutes: 3,
    walkMinutes: 3,
    spareMinutes: 0,
    risk: 'safe',
  });
});

test.each([
  ['fastWalk', 'slow'],
  ['safe', 'normal'],
] as const)(
  'getTransfer returns %s for 220 m in 4 minutes at walkingSpeed %s',
  (expectedRisk, walkingSpeed) => {
    const { legs } = createTransferJourney(
      {},
      { depPlanned: createIsoTime('10:04') },
    );

    expect(getTransfer(legs, TRAIN_INDEX, walkingSpeed)?.risk).toBe(
      expectedRisk,
    );
  },
);

test.each([{ cancelled: true }, { isFromSkipped: true }])(
  'getTransfer returns null onto a leg with %j',
  train => {
    expect(
      getTransfer(createTransferJourney({}, train).legs, TRAIN_INDEX),
    ).toBeNull();
  },
);
