import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import PasteCard from '../../components/backup/PasteCard';
import RestoreReview from '../../components/backup/RestoreReview';
import ShareCard from '../../components/backup/ShareCard';
import ActionButton from '../../components/common/ActionButton';
import Page from '../../components/layout/Page';
import PageScroll from '../../components/layout/PageScroll';
import { useBackupForm } from '../../hooks/backup/useBackupForm';
import { useInstallationName } from '../../hooks/useInstallationName';

const BACK_ACTIONS = ['GO_BACK', 'POP'];

export default function BackupScreen({ navigation }) {
  const name = useInstallationName();
  const [backup, setBackup] = useState(null);
  const { control, submit, paste } = useBackupForm(setBackup);
  const leaveReview = () => setBackup(null);

  // Back leaves the review first, and only then the screen.
  usePreventRemove(backup !== null, ({ data: { action } }) =>
    BACK_ACTIONS.includes(action.type)
      ? leaveReview()
      : navigation.dispatch(action),
  );

  return (
    <Page title={backup ? 'Review backup' : 'Backup'} subtitle={name}>
      {backup ? (
        <PageScroll key="review">
          <RestoreReview
            backup={backup}
            onRestored={() => navigation.popTo('Dashboard')}
            onReconnect={() => navigation.navigate('Connect')}
          />
          <ActionButton mode="text" onPress={leaveReview}>
            Cancel
          </ActionButton>
        </PageScroll>
      ) : (
        <PageScroll key="start">
          <ShareCard />
          <PasteCard control={control} onPaste={paste} onSubmit={submit} />
        </PageScroll>
      )}
    </Page>
  );
}
