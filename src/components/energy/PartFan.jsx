import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { fanLayout, PART_GAP } from '../../utils/energy/wires';
import FlowPart from './FlowPart';
import Wires from './Wires';

const WIDE_PART = 108;

/** Parts side by side, with wires that fan in to the battery. */
export default function PartFan({ parts, states, width, isLoad, isMoving }) {
  const { fontScale } = useWindowDimensions();
  const count = parts.length;
  const layout = useMemo(
    () => fanLayout({ count, width, isLoad }),
    [count, width, isLoad],
  );

  return (
    <View style={isLoad && styles.wiresFirst}>
      <View style={styles.parts}>
        {parts.map(part => (
          <View key={part.id} style={{ width: layout.partWidth }}>
            <FlowPart
              {...part}
              isWide={layout.partWidth >= WIDE_PART * fontScale}
            />
          </View>
        ))}
      </View>
      <Wires layout={layout} states={states} isMoving={isMoving} />
    </View>
  );
}

const styles = StyleSheet.create({
  wiresFirst: { flexDirection: 'column-reverse' },
  parts: { flexDirection: 'row', justifyContent: 'center', gap: PART_GAP },
});
