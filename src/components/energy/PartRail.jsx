import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PART_GAP, RAIL_LEAD, railLayout } from '../../utils/energy/wires';
import FlowPart from './FlowPart';
import Wires from './Wires';

const USUAL_ROW_HEIGHT = 58;

/** Parts one above another, with wires that run beside them to the battery. */
export default function PartRail({ parts, states, isLoad, isMoving }) {
  const count = parts.length;
  const [measured, setMeasured] = useState({});
  const layout = useMemo(() => {
    const heights = Array.from(
      { length: count },
      (_, row) => measured[row] ?? USUAL_ROW_HEIGHT,
    );
    return railLayout({ heights, isLoad });
  }, [count, measured, isLoad]);

  function measure(row, { height }) {
    setMeasured(heights => ({ ...heights, [row]: height }));
  }

  return (
    <View style={styles.rail}>
      <Wires layout={layout} states={states} isMoving={isMoving} />
      <View style={[styles.parts, isLoad && styles.afterLead]}>
        {parts.map((part, row) => (
          <View
            key={row}
            onLayout={({ nativeEvent }) => measure(row, nativeEvent.layout)}
          >
            <FlowPart {...part} isRow />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { flexDirection: 'row' },
  parts: { flex: 1, gap: PART_GAP },
  afterLead: { paddingTop: RAIL_LEAD },
});
