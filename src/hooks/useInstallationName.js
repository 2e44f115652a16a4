import { useSelector } from 'react-redux';
import { selectInstallation } from '../store/slices/connection';

export function useInstallationName() {
  return useSelector(state => selectInstallation(state)?.name);
}
