import { useDispatch } from 'react-redux';
import { editDashboard } from '../../store/slices/dashboards';
import { changePanel } from '../../utils/dashboardEdits';
import { useServices } from '../useRuntime';

/** Gives the function that stars a panel, or takes its star away. */
export function useFavouriteToggle({ id, favourite }) {
  const dispatch = useDispatch();
  const { haptics } = useServices();

  return () => {
    haptics.tap();
    dispatch(
      editDashboard(dashboard =>
        changePanel(dashboard, id, { favourite: !favourite }),
      ),
    );
  };
}
