import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectCatalog } from '../../store/slices/catalogs';
import { selectInstallation } from '../../store/slices/connection';
import { selectDashboard } from '../../store/slices/dashboards';
import { BackupError } from '../../utils/backup/BackupError';
import { writeBackup } from '../../utils/backup/writeBackup';
import { useServices } from '../useRuntime';

const NO_SHEET = 'The share sheet did not open. Try again.';

/** Hands the active dashboard to the share sheet. */
export function useShareBackup() {
  const { sharing } = useServices();
  const dashboard = useSelector(selectDashboard);
  const { devices } = useSelector(selectCatalog);
  const siteId = useSelector(state => selectInstallation(state)?.siteId);
  const [problem, setProblem] = useState(null);

  async function share() {
    setProblem(null);
    try {
      await sharing.shareText({
        title: 'Driftwatt dashboard backup',
        text: writeBackup({ dashboard, devices, siteId, savedAt: Date.now() }),
      });
    } catch (error) {
      setProblem(error instanceof BackupError ? error.message : NO_SHEET);
    }
  }

  return { dashboard, share, problem };
}
