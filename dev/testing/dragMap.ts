import { fireEvent, screen } from '@testing-library/react-native';

/** Drags the fake map by `x` and `y` dp. Around one point, 60 dp is 100 m. */
export function dragMap(x: number, y: number): void {
  const map = screen.getByTestId('map');
  fireEvent(map, 'responderGrant', { nativeEvent: { pageX: 0, pageY: 0 } });
  fireEvent(map, 'responderMove', { nativeEvent: { pageX: x, pageY: y } });
  fireEvent(map, 'responderRelease');
}
