import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { GAP } from '../../config/layout';
import { usePagePadding } from '../../hooks/layout/usePagePadding';
import { dashboardRows } from '../../utils/dashboardRows';
import MutedText from '../common/MutedText';
import VirtualList from '../common/VirtualList';
import { ADD_BUTTON_SIZE } from './AddPanelButton';
import PanelRow from './PanelRow';
import SectionHeading from './SectionHeading';

/**
 * A dashboard as a virtual list. A panel without a neighbour takes its whole
 * row. Any other prop goes to the list.
 */
export default function PanelList({
  dashboard,
  onPressPanel,
  onLongPressPanel,
  onToggleSection,
  ...props
}) {
  const { paddingHorizontal, paddingBottom } = usePagePadding();
  const rowWidth = useWindowDimensions().width - 2 * paddingHorizontal;
  const rows = useMemo(() => dashboardRows(dashboard), [dashboard]);

  function renderRow({ item: { type, section, panels } }) {
    if (type === 'heading') {
      return (
        <SectionHeading
          section={section}
          panels={panels}
          onToggle={onToggleSection}
        />
      );
    }
    if (type === 'hint') {
      return (
        <MutedText style={styles.hint}>
          Nothing here yet. Hold any panel to move it here.
        </MutedText>
      );
    }
    return (
      <PanelRow
        panels={panels}
        width={(rowWidth - GAP * (panels.length - 1)) / panels.length}
        onPress={onPressPanel}
        onLongPress={onLongPressPanel}
      />
    );
  }

  return (
    <VirtualList
      testID="panel-list"
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      renderItem={renderRow}
      contentContainerStyle={{
        paddingHorizontal,
        paddingBottom: paddingBottom + ADD_BUTTON_SIZE,
      }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: 4, paddingBottom: GAP },
});
