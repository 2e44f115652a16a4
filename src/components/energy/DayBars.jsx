import {
  Canvas,
  Group,
  Line,
  Path,
  RoundedRect,
} from '@shopify/react-native-skia';
import { memo } from 'react';
import { useTheme } from 'react-native-paper';
import { PART_LOOKS } from './looks';

const crossAt = (x, y) => `M${x - 2.5},${y - 2.5} l5,5 m0,-5 l-5,5`;

function opacityOf({ side, isFaint, isGreyed }) {
  const ofSide = isGreyed && side === 'use' ? 0.5 : 1;
  return isFaint ? 0.4 * ofSide : ofSide;
}

/** Draws a `barLayout`, without its words. */
function DayBars({ layout, isGreyed }) {
  const { colors } = useTheme();
  const { width, height, plot } = layout;

  return (
    <Canvas style={{ width, height }}>
      <Group color={colors.outlineVariant} strokeWidth={1}>
        {layout.valueTicks.map(({ value, y }) => (
          <Line
            key={value}
            p1={{ x: plot.left, y }}
            p2={{ x: plot.right, y }}
          />
        ))}
      </Group>
      {layout.bars.map(({ side, isFaint, ...bar }) => (
        <RoundedRect
          key={bar.x}
          {...bar}
          r={Math.min(3, bar.width / 3)}
          color={isGreyed ? colors.outOfDate : PART_LOOKS[side].colour}
          opacity={opacityOf({ side, isFaint, isGreyed })}
        />
      ))}
      <Group color={colors.outline} style="stroke" strokeWidth={1.25}>
        {layout.blanks.map(x => (
          <Path key={x} path={crossAt(x, plot.bottom - 8)} />
        ))}
      </Group>
    </Canvas>
  );
}

export default memo(DayBars);
