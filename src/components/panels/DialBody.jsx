import { StyleSheet, View } from 'react-native';
import { gaugeShape } from '../../utils/gaugeShape';
import Gauge from '../gauges/Gauge';
import RangeLabels from '../gauges/RangeLabels';
import Readout from './Readout';

/** An arc or a ring, with the number on its face. An arc's range stands under its feet. */
export default function DialBody({ panel, look, sizes, inks, selectView }) {
  const { dial } = sizes;
  const { face, thickness, pointAt } = gaugeShape(panel.kind, dial);
  const foot = pointAt(0, thickness / 2);
  const isArc = panel.kind === 'gaugeArc';

  return (
    <View style={[styles.dial, { width: dial }]}>
      <View>
        <Gauge panel={panel} look={look} width={dial} selectView={selectView} />
        <View style={styles.face}>
          <Readout
            selectView={selectView}
            width={Math.floor(face * 0.94)}
            height={Math.round(face * 0.48)}
            unitBelow={Math.max(12, Math.round(face * 0.14))}
            align="center"
            inks={inks}
          />
        </View>
      </View>
      <RangeLabels
        panel={panel}
        color={inks.muted}
        style={isArc && { marginTop: foot.y + 5 - dial }}
        labelStyle={isArc && { minWidth: 2 * foot.x }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignSelf: 'center', marginTop: 4, gap: 2 },
  face: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
