import { screen } from '@testing-library/react-native';
import { createContact } from '../../../../dev/scenarios/places';
import { renderApp } from '../../../../dev/testing/renderApp';

const ADDRESS_FIELD = 'Straat, huisnummer en plaats';

test('a contact whose street field holds the complete address fills To', async () => {
  const { runSteps } = await renderApp();

  await runSteps([{ press: 'Contacten' }, { press: /^Bibliotheek/ }]);

  expect(
    await screen.findByLabelText('Naar, Neude 11, Utrecht'),
  ).toBeOnTheScreen();
});

test('a contact chosen from the origin search fills From', async () => {
  const { runSteps } = await renderApp();

  await runSteps([
    { press: /^Van,/ },
    { press: 'Contacten' },
    { press: /^Kantoor, Coolsingel/ },
  ]);

  expect(
    await screen.findByLabelText('Van, Coolsingel 40, Rotterdam'),
  ).toBeOnTheScreen();
});

test('the name of a contact reaches neither the provider nor storage', async () => {
  const { services, runSteps, advanceClock } = await renderApp({
    permissions: { location: 'granted' },
  });
  const { travelProvider, storage } = services;
  const searchSpy = jest.spyOn(travelProvider, 'searchLocations');
  const planSpy = jest.spyOn(travelProvider, 'planJourney');

  await runSteps([
    { press: 'Contacten' },
    { press: /^Bibliotheek/ },
    { press: 'Plan je reis' },
  ]);
  await advanceClock(3000);

  const records = await storage.getMany(await storage.getAllKeys());
  expect(searchSpy.mock.calls.map(([request]) => request)).toEqual([
    { text: 'Neude 11, Utrecht', scope: 'addresses' },
  ]);
  expect(planSpy).toHaveBeenCalledTimes(1);
  expect(JSON.stringify([planSpy.mock.calls, records])).not.toMatch(
    /bibliotheek/i,
  );
});

test('an unresolved address is offered for editing', async () => {
  const { runSteps } = await renderApp();

  await runSteps([
    { press: 'Contacten' },
    { press: /^Sportclub/ },
    { waitFor: 'Adres niet gevonden' },
  ]);

  expect(screen.getByLabelText(ADDRESS_FIELD)).toHaveDisplayValue(
    'Oude Dijkweg 3, Haarlem',
  );
});

test('a corrected address fills the field', async () => {
  const { runSteps } = await renderApp();
  await runSteps([{ press: 'Contacten' }, { press: /^Sportclub/ }]);

  await runSteps([
    { type: 'grote markt 2 haarlem', into: ADDRESS_FIELD },
    { press: 'Zoek dit adres' },
  ]);

  expect(
    await screen.findByLabelText('Naar, Grote Markt 2, Haarlem'),
  ).toBeOnTheScreen();
});

test('a doubtful match fills the field once the traveller selects it', async () => {
  const { services, runSteps } = await renderApp();
  services.contactService.setContacts([
    createContact('Kapper', 'Kerkstraat 4, Amsterdam'),
  ]);
  await runSteps([
    { press: 'Contacten' },
    { press: /^Kapper/ },
    { waitFor: 'Adres niet gevonden' },
  ]);

  await runSteps([{ press: 'Kerkstraat 40' }]);

  expect(
    await screen.findByLabelText('Naar, Kerkstraat 40, Amsterdam'),
  ).toBeOnTheScreen();
});

test('a provider timeout gives its own message and a working retry button', async () => {
  const { services, runSteps } = await renderApp();
  services.travelProvider.setResponseMode('timeout');
  await runSteps([
    { press: 'Contacten' },
    { press: /^Huisarts/ },
    { waitFor: 'Het duurt te lang' },
  ]);

  services.travelProvider.setResponseMode('normal');
  await runSteps([{ press: 'Opnieuw proberen' }]);

  expect(
    await screen.findByLabelText('Naar, Kerkstraat 40, Amsterdam'),
  ).toBeOnTheScreen();
});

test('a pending retry does not report the address as not found', async () => {
  const { services, runSteps, advanceClock } = await renderApp();
  services.travelProvider.setResponseMode('timeout');
  await runSteps([
    { press: 'Contacten' },
    { press: /^Huisarts/ },
    { waitFor: 'Het duurt te lang' },
  ]);

  services.travelProvider.setResponseMode('pending');
  await runSteps([{ press: 'Opnieuw proberen' }]);
  await advanceClock(0);

  expect(screen.getByText('Adres zoeken')).toBeOnTheScreen();
});

test('a lookup that started offline completes when the connection returns', async () => {
  const { runSteps, updateServices } = await renderApp({ isOffline: true });
  await runSteps([
    { press: 'Contacten' },
    { press: /^Huisarts/ },
    { waitFor: 'Je bent offline' },
  ]);

  await updateServices(({ networkMonitor }) => networkMonitor.setOnline(true));

  expect(
    await screen.findByLabelText('Naar, Kerkstraat 40, Amsterdam'),
  ).toBeOnTheScreen();
});
