import { useQuery } from '@tanstack/react-query';
import { useDispatch, useSelector } from 'react-redux';
import { fetchInstallations } from '../../api/account';
import { selectIsTokenSettled } from '../../store/selectors/status';
import {
  installationsListed,
  selectInstallationId,
} from '../../store/slices/connection';
import { useRuntime } from '../useRuntime';
import { useChooseInstallation } from './useChooseInstallation';

/** The account's installations: the stored list at once, renewed when it is old. */
export function useInstallations() {
  const { account } = useRuntime();
  const dispatch = useDispatch();
  const choose = useChooseInstallation();
  const isTokenSettled = useSelector(selectIsTokenSettled);
  const installations = useSelector(state => state.connection.installations);
  const activeId = useSelector(selectInstallationId);
  const userId = useSelector(state => state.connection.userId);
  const verifiedAt = useSelector(state => state.connection.verifiedAt);

  const { error, isFetching, refetch } = useQuery({
    queryKey: ['installations', userId, verifiedAt],
    async queryFn({ signal }) {
      const listed = await fetchInstallations(account.reader(signal), userId);
      dispatch(installationsListed(listed));
      return listed;
    },
    initialData: installations,
    initialDataUpdatedAt: verifiedAt,
    enabled: isTokenSettled,
  });

  return { installations, activeId, choose, error, isFetching, refetch };
}
