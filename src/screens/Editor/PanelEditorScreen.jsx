import { useState } from 'react';
import { useSelector } from 'react-redux';
import Notice from '../../components/common/Notice';
import Question from '../../components/common/Question';
import EditorPage from '../../components/editor/EditorPage';
import PanelActions from '../../components/editor/PanelActions';
import PanelFields from '../../components/editor/PanelFields';
import ReadingCard from '../../components/editor/ReadingCard';
import RelinkNotices from '../../components/editor/RelinkNotices';
import DeletedPanelPage from '../../components/panels/DeletedPanelPage';
import UpgradeSheet from '../../components/upgrade/UpgradeSheet';
import { usePanelEditor } from '../../hooks/editor/usePanelEditor';
import { useDeviceName } from '../../hooks/useDeviceName';
import { selectPanel } from '../../store/slices/dashboards';

export default function PanelEditorScreen({ navigation, route: { params } }) {
  const stored = useSelector(state => selectPanel(state, params.panelId));
  // Decided on opening, so the form stays while a deleted panel's screen slides away.
  const [isMissing] = useState(Boolean(params.panelId) && !stored);

  return isMissing ? (
    <DeletedPanelPage
      title="Edit panel"
      icon="gauge-empty"
      message="You can add its reading again from the dashboard."
    />
  ) : (
    <Editor navigation={navigation} params={params} />
  );
}

function Editor({ navigation, params }) {
  const editor = usePanelEditor(params);
  const { form, scroll, guard, saving, stored, isCopy } = editor;
  const { name } = form.info;
  const deviceName = useDeviceName(form.info);
  const isNew = !params.panelId || isCopy;
  const original = isNew ? null : stored;
  const pickReading = () =>
    navigation.push('Discovery', { relinkPanelId: params.panelId });

  return (
    <>
      <EditorPage
        title={isNew ? 'New panel' : 'Edit panel'}
        subtitle={`${deviceName} · ${name}`}
        form={form}
        scroll={scroll}
        onSave={editor.save}
        actions={
          original && (
            <PanelActions
              label={original.label}
              onDuplicate={editor.duplicate}
              onDelete={editor.remove}
            />
          )
        }
      >
        {isCopy && (
          <Notice>This is a copy. The original stays as it was.</Notice>
        )}
        {original && (
          <RelinkNotices
            stored={original}
            form={form}
            onRelink={pickReading}
            onRelinkAll={editor.relinkAll}
          />
        )}
        <PanelFields form={form} anchor={scroll.anchor} />
        {stored && (
          <ReadingCard
            readingName={name}
            deviceName={deviceName}
            onRelink={pickReading}
          />
        )}
      </EditorPage>
      {guard.isAsking && (
        <Question
          title="Discard your changes?"
          answers={[
            { label: 'Discard', destructive: true, onPress: guard.leave },
          ]}
          cancelLabel="Keep editing"
          onCancel={guard.stay}
        />
      )}
      {saving.isWaiting && (
        <UpgradeSheet hasWaitingGauge onClose={saving.settle} />
      )}
    </>
  );
}
