import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../../dev/testing/renderApp';

test('Nearby lists its stops below a notice when MapView is null', async () => {
  await renderApp({
    link: 'zometeen://nearby',
    permissions: { location: 'granted' },
    overrideServices: () => ({ MapView: null }),
  });

  expect(await screen.findByText('Leidseplein')).toBeOnTheScreen();
  expect(screen.getByText('Kaart niet beschikbaar')).toBeOnTheScreen();
});
