import { Canvas, Group, Path } from '@shopify/react-native-skia';
import { memo } from 'react';
import { useTheme } from 'react-native-paper';
import { useDerivedValue } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { useGaugeFill } from '../../hooks/panels/useGaugeFill';
import { gaugeBands, zeroMark } from '../../utils/gaugeScale';
import {
  BAND_THICKNESS,
  bandPath,
  gaugeShape,
  markPath,
  ticksPath,
} from '../../utils/gaugeShape';
import { gaugeInks } from './gaugeInks';

/** The drawing of an arc, bar or ring. A range that spans zero fills from zero. */
function Gauge({ panel, look, width, selectView }) {
  const inks = gaugeInks(useTheme().colors, panel, look);
  const shape = gaugeShape(panel.kind, width);
  const { height, thickness } = shape;
  const { origin, angle, distance } = shape.travel;
  const track = shape.along(0, 1);
  const zero = zeroMark(panel);

  const hasValue = useSelector(state => selectView(state).fill !== null);
  const fill = useGaugeFill(selectView);
  const start = useDerivedValue(() => Math.min(zero ?? 0, fill.get()));
  const end = useDerivedValue(() => Math.max(zero ?? 0, fill.get()));
  const toValue = useDerivedValue(() => [
    { rotate: angle * fill.get() },
    { translateX: distance * fill.get() },
  ]);

  return (
    <Canvas testID="gauge" style={{ width, height }}>
      <Stroke path={track} width={thickness} color={inks.track} />
      <Stroke path={ticksPath(shape)} width={1} color={inks.ticks} />
      {gaugeBands(panel).map((band, index) => (
        <Stroke
          key={index}
          path={bandPath(shape, band)}
          width={BAND_THICKNESS}
          color={inks[band.level]}
        />
      ))}
      {hasValue && (
        <Stroke
          path={track}
          start={start}
          end={end}
          width={thickness}
          color={inks.fill}
        />
      )}
      {zero !== null && (
        <Stroke path={markPath(shape, zero)} width={1.5} color={inks.zero} />
      )}
      {hasValue && (
        <Group origin={origin} transform={toValue}>
          <Stroke path={markPath(shape, 0)} width={3} color={inks.needle} />
        </Group>
      )}
    </Canvas>
  );
}

function Stroke({ width, ...props }) {
  return <Path style="stroke" strokeWidth={width} {...props} />;
}

export default memo(Gauge);
