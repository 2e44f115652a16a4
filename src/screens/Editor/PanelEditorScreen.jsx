import { useState } from 'react';
import { useSelector } from 'react-redux';
import ActionButton from '../../components/common/ActionButton';
import EmptyState from '../../components/common/EmptyState';
import Notice from '../../components/common/Notice';
import Question from '../../components/common/Question';
import EditorPage from '../../components/editor/EditorPage';
import PanelActions from '../../components/editor/PanelActions';
import PanelFields from '../../components/editor/PanelFields';
import ReadingCard from '../../components/editor/ReadingCard';
import RelinkNotices from '../../components/editor/RelinkNotices';
import Page from '../../components/layout/Page';
import PageScroll from '../../components/layout/PageScroll';
import UpgradeSheet from '../../components/upgrade/UpgradeSheet';
import { usePanelEditor } from '../../hooks/usePanelEditor';
import { selectDeviceNames } from '../../store/selectors/readings';
import { selectPanel } from '../../store/slices/dashboards';
import { deviceType } from '../../utils/deviceName';

export default function PanelEditorScreen({ navigation, route: { params } }) {
  const stored = useSelector(state => selectPanel(state, params.panelId));
  // Decided on opening, so the form stays while a deleted panel's screen slides away.
  const [isMissing] = useState(Boolean(params.panelId) && !stored);

  return isMissing ? (
    <MissingPanel onLeave={() => navigation.popTo('Dashboard')} />
  ) : (
    <Editor navigation={navigation} params={params} />
  );
}

function Editor({ navigation, params }) {
  const editor = usePanelEditor(params);
  const { form, scroll, guard, saving, stored, isCopy } = editor;
  const { name, deviceId, service } = form.info;
  const deviceNames = useSelector(selectDeviceNames);
  const deviceName = deviceNames[deviceId] ?? deviceType(service).label;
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

function MissingPanel({ onLeave }) {
  return (
    <Page title="Edit panel">
      <PageScroll>
        <EmptyState
          icon="gauge-empty"
          title="This panel was deleted"
          message="You can add its reading again from the dashboard."
        >
          <ActionButton onPress={onLeave}>Open the dashboard</ActionButton>
        </EmptyState>
      </PageScroll>
    </Page>
  );
}
