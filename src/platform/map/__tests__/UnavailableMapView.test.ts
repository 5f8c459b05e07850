import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../../dev/testing/renderApp';
import { UnavailableMapView } from '../UnavailableMapView';

test('Nearby lists its stops below the notice of UnavailableMapView', async () => {
  await renderApp({
    link: 'zometeen://nearby',
    permissions: { location: 'granted' },
    overrideServices: () => ({ MapView: UnavailableMapView }),
  });

  expect(await screen.findByText('Leidseplein')).toBeOnTheScreen();
  expect(screen.getByText('Kaart niet beschikbaar')).toBeOnTheScreen();
});
