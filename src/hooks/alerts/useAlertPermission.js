import { useDispatch, useSelector } from 'react-redux';
import { askToNotify } from '../../store/alerts/delivery';

/** Whether alerts may notify. `ask()` resolves to the owner's answer. */
export function useAlertPermission() {
  const dispatch = useDispatch();
  const permission = useSelector(state => state.alertDelivery.permission);

  return {
    isBlocked: permission === 'blocked',
    isUnasked: permission === 'unasked',
    ask: () => dispatch(askToNotify()),
  };
}
