import { useDispatch, useSelector } from 'react-redux';
import { settingsChanged } from '../store/slices/settings';

/** One setting as `[value, change]`. */
export function useSetting(name) {
  const dispatch = useDispatch();
  const value = useSelector(state => state.settings[name]);
  return [value, next => dispatch(settingsChanged({ [name]: next }))];
}
