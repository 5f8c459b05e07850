import { screen } from '@testing-library/react-native';
import {
  createSavedOptions,
  SAMPLE_JOURNEYS,
} from '../../../../dev/scenarios/journeysData';
import { renderApp } from '../../../../dev/testing/renderApp';

test.each([
  [/^Offline · gegevens van/, createSavedOptions([SAMPLE_JOURNEYS.tomorrow])],
  [/^Je bent offline/, { link: 'zometeen://disruptions' }],
])('the text %s is a live region on Android', async (text, options) => {
  await renderApp({ ...options, isOffline: true });

  expect(screen.getByText(text)).toHaveProp(
    'accessibilityLiveRegion',
    'polite',
  );
});
