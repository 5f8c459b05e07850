import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import type { Coordinates } from '../../domain/types';

/**
 * Returns coordinates that move to the given ones in `durationMs`. The marker's
 * own animateMarkerToCoordinate jumps on iOS with the Google provider.
 */
export function useAnimatedCoordinates(
  { lat, lon }: Coordinates,
  durationMs: number,
): Coordinates {
  const [coordinates, setCoordinates] = useState({ lat, lon });
  const [animatedValue] = useState(
    () => new Animated.ValueXY({ x: lon, y: lat }),
  );

  useEffect(() => {
    const listenerId = animatedValue.addListener(({ x, y }) =>
      setCoordinates({ lat: y, lon: x }),
    );
    const animation = Animated.timing(animatedValue, {
      toValue: { x: lon, y: lat },
      duration: durationMs,
      useNativeDriver: false,
    });
    animation.start();
    return () => {
      animation.stop();
      animatedValue.removeListener(listenerId);
    };
  }, [animatedValue, lat, lon, durationMs]);

  return coordinates;
}
