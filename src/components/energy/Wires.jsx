import {
  Canvas,
  DashPathEffect,
  Group,
  Path,
} from '@shopify/react-native-skia';
import { memo } from 'react';
import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { shallowEqual } from 'react-redux';
import { arrowhead, pathOf } from '../../utils/energy/wires';
import { PART_LOOKS } from './looks';
import Spark from './Spark';

const STROKE = { style: 'stroke', strokeCap: 'round', strokeJoin: 'round' };

/**
 * The wires of a `layout`, `{width, height, wires}`, in their `states`, `[{id,
 * direction, isGreyed}]`. One that carries power is solid and ends in an arrow.
 */
function Wires({ layout, states, isMoving }) {
  const { colors } = useTheme();
  const size = { width: layout.width, height: layout.height };
  const wires = states.map((state, index) => {
    const points = layout.wires[index];
    return {
      ...state,
      points: state.direction < 0 ? [...points].reverse() : points,
      colour: state.isGreyed ? colors.outOfDate : PART_LOOKS[state.id].colour,
    };
  });
  const idle = wires.filter(({ direction }) => direction === 0);
  const carrying = wires.filter(({ direction }) => direction !== 0);
  const moving = carrying.filter(({ isGreyed }) => isMoving && !isGreyed);

  return (
    <View aria-hidden style={size}>
      <Canvas style={size}>
        {idle.map(({ id, points, isGreyed }) => (
          <Path
            key={id}
            path={pathOf(points)}
            color={isGreyed ? colors.outOfDate : colors.outline}
            strokeWidth={2}
            {...STROKE}
          >
            <DashPathEffect intervals={[0.5, 6]} />
          </Path>
        ))}
        {carrying.map(({ id, points, colour }) => (
          <Group key={id} color={colour}>
            <Path
              path={pathOf(points.slice(0, -1))}
              strokeWidth={3.5}
              {...STROKE}
            />
            <Path path={pathOf(arrowhead(points))} />
          </Group>
        ))}
      </Canvas>
      {moving.map(({ id, points, colour }) => (
        <Spark key={id} points={points} colour={colour} />
      ))}
    </View>
  );
}

// A new value that leaves every direction as it was draws nothing again.
export default memo(
  Wires,
  (before, after) =>
    before.layout === after.layout &&
    before.isMoving === after.isMoving &&
    after.states.every((state, at) => shallowEqual(state, before.states[at])),
);
