import { screen } from '@testing-library/react-native';
import {
  renderApp,
  type RenderAppOptions,
} from '../../../../dev/testing/renderApp';
import { createTabLink } from '../../../domain/links';

/** Opens Nearby 200 m from Leidseplein. */
export function renderNearby(options: RenderAppOptions = {}) {
  return renderApp({
    link: createTabLink('nearby'),
    position: { lat: 52.3657, lon: 4.8815 },
    ...options,
  });
}

export function getRowLabels(): string[] {
  return screen
    .getAllByLabelText(/ lopen[.,] /)
    .map(row => row.props.accessibilityLabel);
}
