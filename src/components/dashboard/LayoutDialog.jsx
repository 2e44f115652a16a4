import { useDispatch, useSelector } from 'react-redux';
import { editDashboard, selectDashboard } from '../../store/slices/dashboards';
import { setColumns } from '../../utils/dashboardEdits';
import ActionButton from '../common/ActionButton';
import Choices from '../common/Choices';
import Popup from '../common/Popup';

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
    <Popup title="Layout" onDismiss={onClose}>
      <Choices
        label="Columns"
        options={LAYOUTS}
        value={columns}
        onChange={choose}
      />
      <ActionButton mode="text" onPress={onClose}>
        Cancel
      </ActionButton>
    </Popup>
  );
}
