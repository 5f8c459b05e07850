import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { TransitMap, useIsMapAvailable } from '../../../components/transit';
import { IconButton } from '../../../components/ui';
import type { Leg } from '../../../domain/types';
import type { MapMarker, MapViewProps } from '../../../services';
import { MAX_BAR_FONT_SCALE, spacing, useTheme } from '../../../theme';
import { MAP_EDGE_PADDING } from '../../../theme/mapStyles';
import { useDevicePosition } from '../hooks/useDevicePosition';
import type { MapFraming } from '../hooks/useMapFraming';
import { buildJourneyMapModel } from '../journeyMapModel';

interface JourneyMapProps {
  legs: Leg[];
  framing: MapFraming;
  passedLegCount: number;
  hasDevicePosition: boolean;
  padding: MapViewProps['padding'];
}

export function JourneyMap({
  legs,
  framing,
  passedLegCount,
  hasDevicePosition,
  padding,
}: JourneyMapProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const position = useDevicePosition(useIsMapAvailable() && hasDevicePosition);
  const { focus, cameraKey, resetTarget } = framing;
  const screen = useSafeAreaFrame();
  const { top, right, bottom, left } = MAP_EDGE_PADDING;
  const width = screen.width - left - right;
  const height = Math.max(
    1,
    screen.height - padding.top - padding.bottom - top - bottom,
  );
  const fontScale = Math.min(
    useWindowDimensions().fontScale,
    MAX_BAR_FONT_SCALE,
  );
  const { framedCoordinates, polylines, markers } = useMemo(
    () =>
      buildJourneyMapModel(legs, focus, passedLegCount, colors, {
        width,
        height,
        fontScale,
      }),
    [legs, focus, passedLegCount, colors, width, height, fontScale],
  );
  const deviceMarkers: MapMarker[] = position
    ? [
        {
          id: 'devicePosition',
          coordinates: position,
          symbol: { kind: 'devicePosition' },
          accessibilityLabel: t('journeyDetail.map.devicePosition'),
        },
      ]
    : [];

  return (
    <TransitMap
      camera={{
        key: `${cameraKey}-${padding.bottom}`,
        coordinates: framedCoordinates,
      }}
      polylines={polylines}
      markers={[...markers, ...deviceMarkers]}
      padding={padding}
      onGestureStart={framing.markAsMoved}
    >
      {resetTarget && (
        <IconButton
          icon={resetTarget === 'journey' ? Maximize2 : LocateFixed}
          isFloating
          accessibilityLabel={t(
            resetTarget === 'journey'
              ? 'journeyDetail.map.showJourney'
              : 'journeyDetail.map.showStep',
          )}
          onPress={() => framing.selectTarget(resetTarget)}
          style={[styles.button, { bottom: padding.bottom + spacing.sm }]}
        />
      )}
    </TransitMap>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', right: spacing.lg },
});
