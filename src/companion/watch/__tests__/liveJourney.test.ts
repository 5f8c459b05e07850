import { createIsoTime } from '../../../../dev/testing/factories';
import { createDirectJourney } from '../../../../dev/testing/journeyFactories';
import { MINUTE_MS } from '../../../domain/time/time';
import { loadUserData } from '../../../store';
import { setUpCompanion } from '../../__tests__/setUpCompanion';
import { updateCompanions } from '../../updateCompanions';

const journey = {
  ...createDirectJourney('10:10', '10:37'),
  savedAt: createIsoTime('06:00'),
};

/** Launches a phone whose provider reports `legFields` for the saved 10:10. */
function setUpLegUpdate(legFields, clockTime = '10:06') {
  const phone = setUpCompanion({
    userData: { savedJourneys: [journey] },
    clockStartTime: createIsoTime(clockTime),
  });
  const refreshJourney = jest
    .spyOn(phone.services.travelProvider, 'refreshJourney')
    .mockResolvedValue([{ ...journey.legs[0], ...legFields }]);
  return {
    ...phone,
    refreshJourney,
    requestJourney: (journeyId = journey.id) =>
      phone.sendRequest({ type: 'journey', journeyId }),
    getPushedJourney: () => phone.getWatchStates().at(-1).journeys[0],
  };
}

test.each([
  ['a state request', phone => phone.sendRequest({ type: 'state' })],
  ['a journey request', phone => phone.requestJourney()],
  ['background time', phone => updateCompanions(phone.dataLayer, 'background')],
])('%s pushes the cancellation of a saved train', async (_, runTrigger) => {
  const phone = setUpLegUpdate({ cancelled: true });
  await runTrigger(phone);
  expect(phone.getPushedJourney()).toMatchObject({
    warningText: 'Dit reisadvies vervalt',
    updatedAt: { clockText: '10:06' },
  });
});

test('a journey request returns the live journey', async () => {
  const reply = await setUpLegUpdate({
    depExpected: createIsoTime('10:14'),
  }).requestJourney();
  expect(reply.journey.steps[0].delayText).toBe('+4');
});

test('a journey request stores the update for the phone', async () => {
  const phone = setUpLegUpdate({ cancelled: true });
  await phone.requestJourney();
  const { savedJourneys } = await loadUserData(phone.services.storage);
  expect(savedJourneys[0].legs[0].cancelled).toBe(true);
});

test('a journey request returns an error when the provider fails', async () => {
  const phone = setUpLegUpdate({});
  phone.refreshJourney.mockRejectedValue(new Error('Simulated error'));
  expect((await phone.requestJourney()).code).toBe('unavailable');
});

test('a journey request returns null for a journey that is not saved', async () => {
  expect(
    (await setUpLegUpdate({}).requestJourney('deleted')).journey,
  ).toBeNull();
});

test('background time finds a delay after the stored arrival has passed', async () => {
  const phone = setUpLegUpdate(
    { arrExpected: createIsoTime('10:57') },
    '10:45',
  );
  await updateCompanions(phone.dataLayer, 'background');
  expect(phone.getPushedJourney().steps[1].delayText).toBe('+20');
});

test('background time pushes the new update time of an unchanged journey', async () => {
  const phone = setUpLegUpdate({});
  await updateCompanions(phone.dataLayer, 'background');
  phone.services.clock.advanceTime(MINUTE_MS);
  await updateCompanions(phone.dataLayer, 'background');
  expect(phone.getPushedJourney().updatedAt.clockText).toBe('10:07');
});

test('background time does not refresh a journey that is 4 hours ahead', async () => {
  const phone = setUpLegUpdate({}, '06:10');
  await updateCompanions(phone.dataLayer, 'background');
  expect(phone.refreshJourney).not.toHaveBeenCalled();
});
