import { StyleSheet } from 'react-native';
import { Dialog, Portal, Text } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';
import { GAP } from '../../config/layout';
import { editDashboard, selectDashboard } from '../../store/slices/dashboards';
import { setColumns } from '../../utils/dashboardEdits';
import ActionButton from '../common/ActionButton';
import Choices from '../common/Choices';

const LAYOUTS = [
  { value: 1, label: '1 column', icon: 'view-agenda-outline' },
  { value: 2, label: '2 columns', icon: 'view-grid-outline' },
];

export default function LayoutDialog({ onClose }) {
  const dispatch = useDispatch();
  const columns = useSelector(state => selectDashboard(state).columns);

  function choose(count) {
    dispatch(editDashboard(dashboard => setColumns(dashboard, count)));
    onClose();
  }

  return (
    <Portal>
      <Dialog visible onDismiss={onClose} style={styles.dialog}>
        <Dialog.Content style={styles.content}>
          <Text role="heading" variant="titleLarge">
            Layout
          </Text>
          <Choices
            label="Columns"
            options={LAYOUTS}
            value={columns}
            onChange={choose}
          />
          <ActionButton mode="text" onPress={onClose}>
            Cancel
          </ActionButton>
        </Dialog.Content>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { alignSelf: 'center', width: '88%', maxWidth: 420 },
  content: { paddingBottom: GAP, gap: GAP },
});
