import { useState } from 'react';
import { useTheme } from 'react-native-paper';
import { useClearLocalData } from '../../hooks/settings/useClearLocalData';
import ActionButton from '../common/ActionButton';
import Notice from '../common/Notice';
import Question from '../common/Question';

/** The button that clears all local data, with its question and its failure. */
export default function ClearData({ onBackUp }) {
  const { colors } = useTheme();
  const { clear, isClearing, hasFailed } = useClearLocalData();
  const [isAsking, setAsking] = useState(false);

  const answerWith = action => () => {
    setAsking(false);
    action();
  };

  return (
    <>
      {hasFailed && (
        <Notice tone="critical" action="Try again" onAction={clear}>
          Some data could not be cleared and is still on this phone. If trying
          again does not help, restart the phone.
        </Notice>
      )}
      <ActionButton
        mode="contained-tonal"
        buttonColor={colors.criticalSurface}
        textColor={colors.critical}
        loading={isClearing}
        disabled={isClearing}
        onPress={() => setAsking(true)}
      >
        Clear all local data
      </ActionButton>
      {isAsking && (
        <Question
          title="Clear all local data?"
          message="This deletes your sign-in, settings and every account’s dashboards and alerts from this phone. It cannot be undone. Your VRM account is untouched, and an upgrade can be restored."
          answers={[
            {
              label: 'Delete everything',
              destructive: true,
              onPress: answerWith(clear),
            },
            { label: 'Back up first', onPress: answerWith(onBackUp) },
          ]}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
