import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Mode } from '../../domain/types';
import type { MapMarkerSymbol } from '../../services';
import {
  createStylesHook,
  getContrastingTextColor,
  radii,
  spacing,
  useTheme,
} from '../../theme';
import { Text } from '../ui';
import { MODE_ICONS } from './icons';

const RING_SIZE = 14;
const LABEL_HEIGHT = 24;

function ModeDisc({
  mode,
  color,
}: {
  mode: Mode;
  color: string;
}): ReactElement {
  const ModeIcon = MODE_ICONS[mode];
  return (
    <View style={[useStyles().disc, { backgroundColor: color }]}>
      <ModeIcon size={16} color={getContrastingTextColor(color)} />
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

function RouteStop({
  color,
  label,
}: {
  color: string;
  label?: string;
}): ReactElement {
  const styles = useStyles();
  const ring = <View style={[styles.ring, { borderColor: color }]} />;
  if (!label) {
    return ring;
  }
  return (
    <View style={styles.labelledRing}>
      <View style={styles.label}>
        <Text
          variant="tag"
          color="cardBackground"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {label}
        </Text>
      </View>
      {ring}
    </View>
  );
}

/** Draws a marker. The centre of its box is the marker's coordinate. */
export function MapSymbol({
  symbol,
}: {
  symbol: MapMarkerSymbol;
}): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();

  switch (symbol.kind) {
    case 'routeStop':
      return <RouteStop color={symbol.color} label={symbol.label} />;
    case 'stop':
      return <ModeDisc mode={symbol.mode} color={symbol.color} />;
    case 'vehicle':
      return (
        <Halo color={symbol.color}>
          <ModeDisc mode={symbol.mode} color={symbol.color} />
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

const useStyles = createStylesHook(colors => ({
  disc: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.onPrimary,
    borderRadius: radii.pill,
  },
  haloBox: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: { borderRadius: radii.pill, opacity: 0.18 },
  deviceDot: {
    width: 18,
    height: 18,
    borderWidth: 3,
    borderColor: colors.onPrimary,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    borderWidth: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.cardBackground,
  },
  // The padding mirrors the label, which keeps the ring in the centre.
  labelledRing: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingBottom: LABEL_HEIGHT + spacing.xs,
  },
  label: {
    height: LABEL_HEIGHT,
    maxWidth: 160,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.tag,
    backgroundColor: colors.text,
  },
}));
