import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { radii, useTheme } from '../../theme';

const RAIL_WIDTH = 4;
const NODE_SIZE = 16;
const MINOR_NODE_SIZE = 10;

export interface RailStroke {
  color: string;
  isDotted?: boolean;
}

export interface TimelineRailProps {
  /** The stroke above the node; none on the first row. */
  strokeAbove?: RailStroke;
  /** The stroke below the node; none on the last row. */
  strokeBelow?: RailStroke;
  /** A stop's ring. Without it, `strokeBelow` spans the row. */
  node?: { color: string; isMinor?: boolean };
  nodeCenterY: number;
}

function Stroke({ color, isDotted }: RailStroke): ReactElement {
  if (!isDotted) {
    return (
      <View style={[StyleSheet.absoluteFill, { backgroundColor: color }]} />
    );
  }
  const centerX = RAIL_WIDTH / 2;
  return (
    <Svg width={RAIL_WIDTH} height="100%" style={StyleSheet.absoluteFill}>
      <Line
        x1={centerX}
        x2={centerX}
        y1={RAIL_WIDTH}
        y2="100%"
        stroke={color}
        strokeWidth={RAIL_WIDTH}
        strokeLinecap="round"
        strokeDasharray="0.1 7.5"
      />
    </Svg>
  );
}

export function TimelineRail({
  strokeAbove,
  strokeBelow,
  node,
  nodeCenterY,
}: TimelineRailProps): ReactElement {
  const { colors } = useTheme();
  const nodeSize = node?.isMinor ? MINOR_NODE_SIZE : NODE_SIZE;

  return (
    <View style={styles.rail}>
      {node && (
        <View style={[styles.stroke, { height: nodeCenterY }]}>
          {strokeAbove && <Stroke {...strokeAbove} />}
        </View>
      )}
      <View style={[styles.stroke, styles.strokeBelow]}>
        {strokeBelow && <Stroke {...strokeBelow} />}
      </View>
      {node && (
        <View
          style={[
            styles.node,
            {
              top: nodeCenterY - nodeSize / 2,
              width: nodeSize,
              height: nodeSize,
              borderWidth: node.isMinor ? 2 : 3,
              borderColor: node.color,
              backgroundColor: colors.cardBackground,
            },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { width: NODE_SIZE, alignItems: 'center' },
  stroke: { width: RAIL_WIDTH },
  strokeBelow: { flex: 1 },
  node: { position: 'absolute', borderRadius: radii.pill },
});
