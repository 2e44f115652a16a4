import { useState } from 'react';
import ActionButton from '../../components/common/ActionButton';
import EmptyState from '../../components/common/EmptyState';
import Question from '../../components/common/Question';
import BarePage from '../../components/layout/BarePage';
import { useRuntime } from '../../hooks/useRuntime';

const PROBLEMS = {
  unreadable: {
    icon: 'database-alert-outline',
    title: 'Your saved data could not be read',
    message:
      'Nothing has been changed or deleted. If trying again does not help, restart the phone.',
  },
  newer: {
    icon: 'update',
    title: 'Update Driftwatt',
    message:
      'Your dashboards were saved by a newer version. They are untouched, and open again once the app is updated.',
  },
};

export default function StorageProblemScreen({ problem }) {
  const { open, storedData } = useRuntime();
  const [isAsking, setAsking] = useState(false);

  function startAfresh() {
    setAsking(false);
    // If clearing fails too, opening shows this screen again.
    storedData.clear().then(open, open);
  }

  return (
    <BarePage>
      <EmptyState {...PROBLEMS[problem]}>
        <ActionButton onPress={open}>Try again</ActionButton>
        <ActionButton mode="text" onPress={() => setAsking(true)}>
          Start afresh
        </ActionButton>
      </EmptyState>
      {isAsking && (
        <Question
          title="Start afresh?"
          message="This deletes your dashboards, alerts and sign-in from this phone. It cannot be undone."
          answers={[
            {
              label: 'Delete everything',
              destructive: true,
              onPress: startAfresh,
            },
          ]}
          onCancel={() => setAsking(false)}
        />
      )}
    </BarePage>
  );
}
