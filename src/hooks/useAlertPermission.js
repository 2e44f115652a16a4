import { useDispatch, useSelector } from 'react-redux';
import { askToNotify } from '../store/alerts/delivery';
import { useServices } from './useRuntime';

/** Whether alerts may notify. `ask()` resolves to the owner's answer. */
export function useAlertPermission() {
  const { permissions } = useServices();
  const dispatch = useDispatch();
  const permission = useSelector(state => state.alertDelivery.permission);

  return {
    isBlocked: permission === 'blocked',
    isUnasked: permission === 'unasked',
    ask: () => dispatch(askToNotify()),
    openSettings: () => permissions.openSettings(),
  };
}
