import { useState } from 'react';
import { Keyboard } from 'react-native';
import Question from '../common/Question';
import HeroButton from '../layout/HeroButton';

/** Duplicate and Delete, for the hero. Delete asks first. */
export default function PanelActions({ label, onDuplicate, onDelete }) {
  const [isAsking, setIsAsking] = useState(false);

  function ask() {
    Keyboard.dismiss();
    setIsAsking(true);
  }

  return (
    <>
      <HeroButton icon="content-copy" label="Duplicate" onPress={onDuplicate} />
      <HeroButton icon="trash-can-outline" label="Delete" onPress={ask} />
      {isAsking && (
        <Question
          title={`Delete “${label}”?`}
          message="Its limits and alerts go with it. The reading’s history stays in the portal."
          answers={[
            { label: 'Delete panel', destructive: true, onPress: onDelete },
          ]}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
