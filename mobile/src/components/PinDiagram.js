import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { colors } from '../theme/theme';

const WIDTH = 320;
const HEIGHT = 160;
const MARGIN = 24;
const GRID = 40;
const METRES_PER_DEGREE = 111_195;

const metresFrom = (origin, { lat, lng }) => ({
  east:
    (((lng - origin.lng + 540) % 360) - 180) *
    METRES_PER_DEGREE *
    Math.cos((origin.lat * Math.PI) / 180),
  north: (lat - origin.lat) * METRES_PER_DEGREE,
});

/** Fits the pins, and the circle around the first, into the drawing at one scale with north up. */
const layOut = (pins, radiusM) => {
  const places = pins.map((pin) => metresFrom(pins[0], pin));
  const spanOf = (axis) => {
    const values = [-radiusM, radiusM, ...places.map((place) => place[axis])];
    const [low, high] = [Math.min(...values), Math.max(...values)];
    return { middle: (low + high) / 2, size: Math.max(high - low, 1) };
  };
  const [east, north] = [spanOf('east'), spanOf('north')];
  const scale = Math.min((WIDTH - 2 * MARGIN) / east.size, (HEIGHT - MARGIN) / north.size);
  const points = places.map((place) => ({
    x: WIDTH / 2 + (place.east - east.middle) * scale,
    y: HEIGHT / 2 - (place.north - north.middle) * scale,
  }));
  return { points, radius: radiusM * scale };
};

// The grid runs past the drawing, since the box around it may be any shape.
const steps = (length) =>
  Array.from({ length: (5 * length) / GRID }, (_, n) => n * GRID - 2 * length);
const GRID_LINES = [
  ...steps(WIDTH).map((x) => `M${x} ${-2 * HEIGHT}v${5 * HEIGHT}`),
  ...steps(HEIGHT).map((y) => `M${-2 * WIDTH} ${y}h${5 * WIDTH}`),
].join('');

export const PinDiagram = ({ pins, radiusM = 0 }) => {
  const { points, radius } = layOut(pins, radiusM);
  const [first, ...others] = points;
  return (
    <View aria-hidden style={styles.fill}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Path d={GRID_LINES} stroke={colors.border} />
        {radius > 0 && (
          <Circle
            cx={first.x}
            cy={first.y}
            r={radius}
            fill={pins[0].color}
            fillOpacity={0.12}
            stroke={pins[0].color}
          />
        )}
        {others.map(({ x, y }, index) => (
          <Line
            key={index}
            x1={first.x}
            y1={first.y}
            x2={x}
            y2={y}
            stroke={colors.muted}
            strokeWidth={2}
            strokeDasharray="5 5"
          />
        ))}
        {points.map(({ x, y }, index) => (
          <Circle
            key={pins[index].id}
            cx={x}
            cy={y}
            r={index === 0 ? 9 : 6}
            fill={index === 0 ? colors.ground : pins[index].color}
            stroke={pins[index].color}
            strokeWidth={index === 0 ? 4 : 1}
          />
        ))}
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({ fill: { flex: 1 } });
