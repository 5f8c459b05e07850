import {
  createLocation,
  createStop,
  parseTestTime,
} from '../../../../dev/testing/factories';
import {
  applyFormChanges,
  createJourneySearch,
  CURRENT_LOCATION,
  restartPlanForm,
  swapEnds,
} from '../planForm';

const [origin, destination, otherLocation] = [52.1, 52.2, 52.3].map(lat =>
  createLocation({ lat }),
);
const form = {
  ...createJourneySearch(origin, destination),
  time: parseTestTime('07:30'),
  via: createStop(),
  streetModes: { from: 'bike' },
};

test('another destination drops the via stop and the street modes', () => {
  const { via, streetModes } = applyFormChanges(form, { to: otherLocation });
  expect([via, streetModes]).toEqual([null, {}]);
});

test('filling an empty end keeps the via stop', () => {
  expect(applyFormChanges({ ...form, to: null }, { to: destination }).via).toBe(
    form.via,
  );
});

test('swapEnds moves the bike with its end', () => {
  expect(swapEnds(form)).toMatchObject({
    to: origin,
    streetModes: { from: undefined, to: 'bike' },
  });
});

test.each([
  ['from', destination, { from: destination, to: null }],
  ['to', origin, { from: CURRENT_LOCATION, to: origin }],
  ['from', otherLocation, { from: otherLocation, to: destination }],
])(
  'restartPlanForm "%s" gives different ends and "Nu" (%#)',
  (field, location, expectedEnds) => {
    expect(restartPlanForm(form, field, location)).toMatchObject({
      ...expectedEnds,
      time: null,
      via: null,
    });
  },
);
