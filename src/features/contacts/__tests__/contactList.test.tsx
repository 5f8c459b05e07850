import { screen } from '@testing-library/react-native';
import { createLargeAddressBook } from '../../../../dev/scenarios/places';
import { renderApp } from '../../../../dev/testing/renderApp';

test('the chip prompts once and lists only contacts with an address', async () => {
  const { services, runSteps } = await renderApp();

  await runSteps([{ press: 'Contacten' }, { waitFor: 'Huisarts' }]);

  expect(screen.queryByText('Apotheek')).toBeNull();
  expect(services.permissionService.getPromptCount('contacts')).toBe(1);
});

test('a declined prompt gives an explanation and reads no contact', async () => {
  const { services, runSteps } = await renderApp();
  const readSpy = jest.spyOn(services.contactService, 'getContacts');
  services.permissionService.setPromptResult('contacts', 'requestable');

  await runSteps([{ press: 'Contacten' }]);

  expect(
    await screen.findByText(/om hun adres in te vullen/),
  ).toBeOnTheScreen();
  expect(readSpy).not.toHaveBeenCalled();
});

test('access granted in the system settings shows the list on return', async () => {
  const { runSteps, updateServices } = await renderApp({
    permissions: { contacts: 'blocked' },
  });
  await runSteps([{ press: 'Contacten' }, { press: 'Open instellingen' }]);

  await updateServices(({ appStateMonitor, permissionService }) => {
    appStateMonitor.setActive(false);
    permissionService.setStatus('contacts', 'granted');
    appStateMonitor.setActive(true);
  });

  expect(await screen.findByText('Huisarts')).toBeOnTheScreen();
});

test('limited access lists the shared contacts and offers the system settings', async () => {
  const { services, runSteps } = await renderApp({
    permissions: { contacts: 'limited' },
  });

  await runSteps([
    { press: 'Contacten' },
    { waitFor: 'Huisarts' },
    { press: 'Meer delen' },
  ]);

  expect(services.permissionService.getOpenSettingsCount()).toBe(1);
});

test('the retry button repeats a failed read', async () => {
  const { services, runSteps } = await renderApp();
  services.contactService.setReadsFailing(true);
  await runSteps([{ press: 'Contacten' }, { waitFor: 'Opnieuw proberen' }]);

  services.contactService.setReadsFailing(false);
  await runSteps([{ press: 'Opnieuw proberen' }]);

  expect(await screen.findByText('Huisarts')).toBeOnTheScreen();
});

test('5,000 contacts mount fewer than 50 rows', async () => {
  const { services, runSteps } = await renderApp();
  services.contactService.setContacts(createLargeAddressBook());

  await runSteps([{ press: 'Contacten' }]);

  expect((await screen.findAllByText(/^Klant/)).length).toBeLessThan(50);
});

test('a search in 5,000 contacts does not read the address book again', async () => {
  const { services, runSteps } = await renderApp();
  services.contactService.setContacts(createLargeAddressBook());
  const readSpy = jest.spyOn(services.contactService, 'getContacts');

  await runSteps([
    { press: 'Contacten' },
    { waitFor: 'Klant 0001' },
    { type: '4999', into: 'Zoek een contact' },
  ]);

  expect(await screen.findByText('Klant 4999')).toBeOnTheScreen();
  expect(readSpy).toHaveBeenCalledTimes(1);
});
