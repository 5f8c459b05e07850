import Hourglass from 'lucide-react-native/icons/hourglass';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TransitMap } from '../../../components/transit';
import {
  Button,
  IconButton,
  IconTile,
  ListRow,
  ScreenHeader,
} from '../../../components/ui';
import type { Coordinates } from '../../../domain/types';
import { useBottomInset } from '../../../hooks/useBottomInset';
import type { DeviceLocator } from '../../../hooks/useDeviceLocator';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import type { MapCamera } from '../../../services';
import {
  createStylesHook,
  FLOATING_SHADOW,
  iconSizes,
  radii,
  spacing,
} from '../../../theme';
import type { JourneyEndField } from '../../../types/navigation';
import { LocationErrorSheet } from '../../places';

/** The panel's rounded corners overlap the map. */
const MAP_PADDING = { top: 0, bottom: radii.sheet };

interface MapPickerScreenViewProps {
  field: JourneyEndField;
  camera: MapCamera;
  /** The name of the point under the pin; null while there is none. */
  label: string | null;
  isLoading: boolean;
  locator: DeviceLocator;
  onMove: (center: Coordinates | null) => void;
  onSelect: () => void;
}

/** Its tip is in the middle of the area inside MAP_PADDING. */
function CenterPin(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.pinArea}>
      <View style={styles.upperHalf}>
        <View style={styles.pinHead} />
        <View style={styles.pinStem} />
      </View>
    </View>
  );
}

export function MapPickerScreenView({
  field,
  camera,
  label,
  isLoading,
  locator,
  onMove,
  onSelect,
}: MapPickerScreenViewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingBottom = useBottomInset() + spacing.lg;
  // With large text, the hint would leave little room for the map.
  const hint = useHasLargeText() ? undefined : t('search.map.hint');
  const title = isLoading ? t('search.map.loading') : label;

  return (
    <>
      <ScreenHeader title={t('search.map.title')} />
      <View style={styles.map}>
        <TransitMap
          camera={camera}
          polylines={[]}
          markers={[]}
          padding={MAP_PADDING}
          onGestureStart={() => onMove(null)}
          onGestureEnd={onMove}
        >
          <CenterPin />
          <IconButton
            icon={locator.isLocating ? Hourglass : LocateFixed}
            isFloating
            accessibilityLabel={t('nearby.recenter')}
            aria-busy={locator.isLocating}
            onPress={locator.locateDevice}
            style={styles.recenterButton}
          />
        </TransitMap>
      </View>
      <View aria-live="polite" style={[styles.panel, { paddingBottom }]}>
        <ListRow
          leading={<IconTile icon={MapPin} severity="primary" />}
          title={title ?? t('search.map.noPoint')}
          subtitle={hint}
        />
        <Button
          label={t(`search.map.select.${field}`)}
          isDisabled={label === null}
          onPress={onSelect}
          style={styles.button}
        />
      </View>
      <LocationErrorSheet locator={locator} />
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  map: { flex: 1, marginBottom: -MAP_PADDING.bottom },
  recenterButton: { position: 'absolute', top: spacing.md, right: spacing.md },
  pinArea: {
    position: 'absolute',
    ...MAP_PADDING,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
  upperHalf: {
    height: '50%',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  pinHead: {
    width: iconSizes.xl,
    height: iconSizes.xl,
    borderWidth: iconSizes.xl / 3,
    borderColor: colors.primary,
    borderRadius: radii.pill,
    backgroundColor: colors.onPrimary,
    boxShadow: FLOATING_SHADOW,
  },
  pinStem: {
    width: spacing.xs / 2,
    height: spacing.lg,
    backgroundColor: colors.primary,
  },
  panel: {
    paddingTop: spacing.sm,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.cardBackground,
    boxShadow: FLOATING_SHADOW,
  },
  button: { marginTop: spacing.xs, marginHorizontal: spacing.lg },
}));
