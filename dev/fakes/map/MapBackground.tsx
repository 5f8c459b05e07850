import { useId, type ReactElement } from 'react';
import { Defs, G, Path, Pattern, Rect } from 'react-native-svg';
import { useTheme } from '../../../src/theme';
import { darkMapColors, lightMapColors } from '../../../src/theme/mapStyles';
import type { Point, Projection } from './createProjection';
import { TERRAIN_FEATURES } from './terrainFeatures';

const TILE_SIZE = 280;
const MAIN_ROADS = 'M0 70Q70 56 140 70T280 70M190 0Q202 70 190 140T190 280';
const SIDE_STREETS =
  'M0 18H190M0 122H280M48 168H280M0 214H186M0 252H280M48 0V280M96 64V252M142 0V168M238 76V280M238 30H280M96 0V18M238 0V30';
const MIN_FEATURE_WIDTH = 0.4;

/** Returns a curve that uses each inner point as a quadratic control point. */
function createSmoothPath(points: Point[]): string {
  const commands = points.map(({ x, y }, index) => {
    const nextPoint = points[index + 1];
    if (index === 0) {
      return `M${x} ${y}`;
    }
    return nextPoint
      ? `Q${x} ${y} ${(x + nextPoint.x) / 2} ${(y + nextPoint.y) / 2}`
      : `L${x} ${y}`;
  });
  return commands.join('');
}

interface MapBackgroundProps {
  projection: Projection;
}

/** A generic street pattern under water and parks at their real coordinates. */
export function MapBackground({
  projection,
}: MapBackgroundProps): ReactElement {
  const colors = useTheme().isDark ? darkMapColors : lightMapColors;
  const patternId = useId();
  const { pixelsPerMeter, projectCoordinates } = projection;
  const visibleFeatures = TERRAIN_FEATURES.filter(
    feature => feature.widthMeters * pixelsPerMeter >= MIN_FEATURE_WIDTH,
  );

  return (
    <G fill="none">
      <Defs>
        <Pattern
          id={patternId}
          width={TILE_SIZE}
          height={TILE_SIZE}
          patternUnits="userSpaceOnUse"
          patternTransform="rotate(-24)"
        >
          <Path d={SIDE_STREETS} stroke={colors.road} strokeWidth={1.5} />
          <Path d={MAIN_ROADS} stroke={colors.road} strokeWidth={4.5} />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={colors.land} />
      <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      {visibleFeatures.map(({ name, kind, widthMeters, path }) => (
        <Path
          key={name}
          d={createSmoothPath(
            path.map(([lat, lon]) => projectCoordinates({ lat, lon })),
          )}
          stroke={colors[kind]}
          strokeWidth={widthMeters * pixelsPerMeter}
          strokeLinecap="round"
        />
      ))}
    </G>
  );
}
