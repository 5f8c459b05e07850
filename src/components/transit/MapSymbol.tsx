import type { LucideIcon } from 'lucide-react-native';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapMarkerSymbol } from '../../services';
import {
  createStylesHook,
  getContrastingTextColor,
  MAX_BAR_FONT_SCALE,
  radii,
  spacing,
  useTheme,
} from '../../theme';
import { Text } from '../ui';
import { MODE_ICONS } from './icons';

const DISC_SIZE = 30;
const RING_SIZE = 14;
const HALO_SIZE = 48;
const DEVICE_DOT_SIZE = 18;
const LABEL_HEIGHT = 24;
const MAX_LABEL_WIDTH = 260;

const Z_INDEXES: Record<MapMarkerSymbol['kind'], number> = {
  routeStop: 10,
  stop: 20,
  destination: 30,
  vehicle: 40,
  devicePosition: 50,
};

/** Among symbols of one kind, a labelled one is on top. */
export function getSymbolZIndex({ kind, label }: MapMarkerSymbol): number {
  return Z_INDEXES[kind] + (label ? 1 : 0);
}

interface MapSymbolProps {
  symbol: MapMarkerSymbol;
}

interface DiscProps {
  icon: LucideIcon;
  /** Replaces `icon`. */
  text?: string | null;
  color: string;
}

function Disc({ icon: DiscIcon, text, color }: DiscProps): ReactElement {
  const contentColor = getContrastingTextColor(color);
  return (
    <View style={[useStyles().disc, { backgroundColor: color }]}>
      {text ? (
        <Text
          aria-hidden
          variant="tag"
          allowFontScaling={false}
          style={{ color: contentColor }}
        >
          {text}
        </Text>
      ) : (
        <DiscIcon size={16} color={contentColor} />
      )}
    </View>
  );
}

function Halo({
  color,
  children,
}: {
  color: string;
  children: ReactElement;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.haloBox}>
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.halo,
          { backgroundColor: color },
        ]}
      />
      {children}
    </View>
  );
}

function Shape({ symbol }: MapSymbolProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();

  switch (symbol.kind) {
    case 'routeStop':
      return <View style={[styles.ring, { borderColor: symbol.color }]} />;
    case 'stop':
      return (
        <Disc
          icon={MODE_ICONS[symbol.mode]}
          text={symbol.platform}
          color={symbol.color}
        />
      );
    case 'destination':
      return <Disc icon={Flag} color={colors.text} />;
    case 'vehicle':
      return (
        <Halo color={symbol.color}>
          <Disc icon={MODE_ICONS[symbol.mode]} color={symbol.color} />
        </Halo>
      );
    case 'devicePosition':
      return (
        <Halo color={colors.primary}>
          <View style={styles.deviceDot} />
        </Halo>
      );
  }
}

/** Draws a marker. The centre of its box is the marker's coordinate. */
export function MapSymbol({ symbol }: MapSymbolProps): ReactElement {
  const styles = useStyles();
  const { label, labelOffsetX = 0, isLabelBelow, isLabelProminent } = symbol;
  if (!label) {
    return <Shape symbol={symbol} />;
  }
  // A transform would move the label out of the marker's bitmap on Android.
  const offsetStyle = {
    marginLeft: 2 * Math.max(0, labelOffsetX),
    marginRight: 2 * Math.max(0, -labelOffsetX),
  };
  return (
    <View style={[styles.labelledShape, isLabelBelow && styles.reversed]}>
      <View
        aria-hidden
        style={[
          styles.label,
          offsetStyle,
          isLabelProminent && styles.prominentLabel,
        ]}
      >
        <Text
          variant="tag"
          color={isLabelProminent ? 'cardBackground' : 'text'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {label}
        </Text>
      </View>
      <Shape symbol={symbol} />
      <View style={styles.labelSpacer} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  disc: {
    minWidth: DISC_SIZE,
    height: DISC_SIZE,
    paddingHorizontal: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.onPrimary,
    borderRadius: radii.pill,
  },
  haloBox: {
    width: HALO_SIZE,
    height: HALO_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: { borderRadius: radii.pill, opacity: 0.18 },
  deviceDot: {
    width: DEVICE_DOT_SIZE,
    height: DEVICE_DOT_SIZE,
    borderWidth: 3,
    borderColor: colors.onPrimary,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    marginVertical: spacing.xs,
    borderWidth: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.cardBackground,
  },
  labelledShape: { alignItems: 'center', gap: spacing.xs },
  reversed: { flexDirection: 'column-reverse' },
  label: {
    height: LABEL_HEIGHT,
    maxWidth: MAX_LABEL_WIDTH,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.tag,
    backgroundColor: colors.raisedBackground,
  },
  prominentLabel: { borderColor: colors.text, backgroundColor: colors.text },
  // Mirrors the label, which keeps the shape in the centre.
  labelSpacer: { height: LABEL_HEIGHT },
}));
