import {
  Canvas,
  Circle,
  DashPathEffect,
  Group,
  Line,
  Path,
  Rect,
} from '@shopify/react-native-skia';
import { memo } from 'react';
import { useTheme } from 'react-native-paper';
import { BAND_OPACITY, LIMIT_LOOKS } from './marks';

const DOT_RADIUS = 2.5;
const SHADE_OPACITY = 0.07;

/** Draws a `chartLayout`, without its words. */
function ChartCanvas({ layout, colour, isGreyed }) {
  const { colors } = useTheme();
  const { width, height, plot } = layout;
  const ink = isGreyed ? colors.outOfDate : colour;
  const across = y => ({ p1: { x: plot.left, y }, p2: { x: plot.right, y } });

  return (
    <Canvas testID="chart-canvas" style={{ width, height }}>
      <Group color={colors.outlineVariant} strokeWidth={1}>
        {layout.valueTicks.map(({ value, y }) => (
          <Line key={value} {...across(y)} strokeWidth={value === 0 ? 2 : 1} />
        ))}
        {layout.timeTicks.map(({ at, x }) => (
          <Line
            key={at}
            p1={{ x, y: plot.top }}
            p2={{ x, y: plot.bottom + 4 }}
            opacity={0.6}
          />
        ))}
      </Group>
      {layout.limits.map(({ value, level, y }) => (
        <Line
          key={value}
          {...across(y)}
          color={isGreyed ? ink : colors[LIMIT_LOOKS[level].ink]}
          strokeWidth={1.5}
        >
          <DashPathEffect intervals={LIMIT_LOOKS[level].dashes} />
        </Line>
      ))}
      {layout.curve !== '' && (
        <Group color={ink}>
          <Path path={layout.shade} opacity={SHADE_OPACITY} />
          <Path path={layout.band} opacity={BAND_OPACITY} />
          <Path
            path={layout.curve}
            style="stroke"
            strokeWidth={2}
            strokeCap="round"
            strokeJoin="round"
          />
        </Group>
      )}
      {layout.lonePoints.map(({ x, y, yLow, yHigh }) => (
        <Group key={x} color={ink}>
          <Rect
            x={x - DOT_RADIUS}
            y={yHigh}
            width={2 * DOT_RADIUS}
            height={yLow - yHigh}
            opacity={BAND_OPACITY}
          />
          <Circle cx={x} cy={y} r={DOT_RADIUS} />
        </Group>
      ))}
    </Canvas>
  );
}

export default memo(ChartCanvas);
