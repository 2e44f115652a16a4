import { useSelector } from 'react-redux';
import EmptyState from '../../components/common/EmptyState';
import Page from '../../components/layout/Page';
import { selectStatus } from '../../store/selectors/status';
import { selectInstallation } from '../../store/slices/connection';

export default function DashboardScreen() {
  const installation = useSelector(selectInstallation);
  const status = useSelector(selectStatus);
  return (
    <Page title={installation?.name} subtitle={status}>
      <EmptyState icon="gauge" title="No panels yet" message="" />
    </Page>
  );
}
