import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../../dev/testing/renderApp';
import { dependencies } from '../../../../package.json';
import licenses from '../licenses.json';

const SOURCES_URL = 'https://provider.example/sources';
const SOURCES_LABEL = 'Alle bronnen van de aanbieder';

async function renderAttribution(dataSourcesUrl: string | null) {
  const app = await renderApp({
    overrideServices: ({ appInfo }) => ({
      appInfo: { ...appInfo, dataSourcesUrl },
    }),
  });
  await app.runSteps([{ press: 'Instellingen' }, { press: 'Bronvermelding' }]);
  return app;
}

test('the sources link opens dataSourcesUrl', async () => {
  const { runSteps, services } = await renderAttribution(SOURCES_URL);

  await runSteps([{ press: SOURCES_LABEL }]);

  expect(services.deepLinkService.getOpenedExternalUrls()).toEqual([
    SOURCES_URL,
  ]);
});

test('a sources link that fails to open shows a message', async () => {
  const { runSteps, services } = await renderAttribution(SOURCES_URL);
  jest
    .spyOn(services.deepLinkService, 'openExternalUrl')
    .mockRejectedValue(new Error('No browser is installed'));

  await runSteps([{ press: SOURCES_LABEL }]);

  expect(
    await screen.findByText('De pagina is niet te openen'),
  ).toBeOnTheScreen();
});

test('Attribution shows the credits without a link when dataSourcesUrl is null', async () => {
  await renderAttribution(null);

  expect(screen.getByText(/OpenStreetMap/)).toBeOnTheScreen();
  expect(screen.queryByText(SOURCES_LABEL)).toBeNull();
});

test('licenses.json lists exactly the dependencies of package.json', () => {
  const packageNames = licenses.libraries.flatMap(license =>
    Object.keys(license.copyrightByPackage),
  );

  expect(packageNames.sort()).toEqual(Object.keys(dependencies).sort());
});
