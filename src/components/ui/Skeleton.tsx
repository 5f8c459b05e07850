import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { createStylesHook, radii } from '../../theme';

const PULSE_DURATION_MS = 800;
const MIN_PULSE_OPACITY = 0.55;

interface SkeletonProps extends PropsWithChildren {
  /** The number of times that `children` is drawn. */
  repeatCount?: number;
  gap?: number;
}

/** Pulses SkeletonBlock shapes, and is one "loading" element for a screen reader. */
export function Skeleton({
  repeatCount = 1,
  gap,
  children,
}: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(
        withTiming(MIN_PULSE_OPACITY, { duration: PULSE_DURATION_MS }),
        -1,
        true,
      ),
    );
  }, [opacity]);

  return (
    <Animated.View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={t('states.loading')}
      style={[{ gap }, pulseStyle]}
    >
      {Array.from({ length: repeatCount }, (_, index) => (
        <View key={index}>{children}</View>
      ))}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width: DimensionValue;
  height: number;
}

export function SkeletonBlock({
  width,
  height,
}: SkeletonBlockProps): ReactElement {
  return <View style={[useStyles().block, { width, height }]} />;
}

const useStyles = createStylesHook(colors => ({
  block: {
    borderRadius: radii.badge,
    backgroundColor: colors.neutralBackground,
  },
}));
