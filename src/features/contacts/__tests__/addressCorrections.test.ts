import { screen } from '@testing-library/react-native';
import {
  CONFLICTING_CONTACT,
  CORRECT_CONTACT_STEPS,
} from '../../../../dev/scenarios/places';
import { renderApp } from '../../../../dev/testing/renderApp';

async function renderCorrectedContact() {
  const app = await renderApp(CONFLICTING_CONTACT);
  await app.runSteps(CORRECT_CONTACT_STEPS);
  return app;
}

test('the choice between town and postcode holds after a restart, without a request', async () => {
  const { services, runSteps, restartApp } = await renderCorrectedContact();
  const searchSpy = jest.spyOn(services.travelProvider, 'searchLocations');

  await restartApp();
  await runSteps([{ press: 'Contacten' }, { press: /^Kaaswinkel/ }]);

  expect(
    await screen.findByLabelText('Naar, Markt 1, Gouda'),
  ).toBeOnTheScreen();
  expect(searchSpy).not.toHaveBeenCalled();
});

test('a typed correction is remembered without the name of the contact', async () => {
  const { services, runSteps } = await renderApp();

  await runSteps([
    { press: 'Contacten' },
    { press: /^Sportclub/ },
    { type: 'grote markt 2 haarlem', into: 'Straat, huisnummer en plaats' },
    { press: 'Zoek dit adres' },
    { waitFor: 'Naar, Grote Markt 2, Haarlem' },
    { press: 'Contacten' },
    { waitFor: 'Aangepast: Grote Markt 2, Haarlem' },
  ]);

  const { storage } = services;
  const records = await storage.getMany(await storage.getAllKeys());
  expect(JSON.stringify(records)).not.toMatch(/sportclub/i);
});

test.each([
  ['Contacten', 'Aangepast adres van Kaaswinkel wissen'],
  ['Instellingen', /^Aangepaste adressen wissen/],
])(
  'a correction that is cleared in %s is asked again',
  async (screenName, button) => {
    const { runSteps, restartApp } = await renderCorrectedContact();
    await runSteps([
      { press: screenName },
      { press: button },
      { waitFor: /gewist$/ },
    ]);

    await restartApp();
    await runSteps([{ press: 'Contacten' }, { press: /^Kaaswinkel/ }]);

    expect(await screen.findByText('Welk adres bedoel je?')).toBeOnTheScreen();
  },
);
