import { useState } from 'react';
import DeleteSectionQuestion from '../../components/arrange/DeleteSectionQuestion';
import SectionNameDialog from '../../components/arrange/SectionNameDialog';
import SortableSections from '../../components/arrange/SortableSections';
import UndoBar from '../../components/arrange/UndoBar';
import EmptyState from '../../components/common/EmptyState';
import Page from '../../components/layout/Page';
import PageScroll from '../../components/layout/PageScroll';
import { useArranging } from '../../hooks/arrange/useArranging';
import { panelsBySection } from '../../utils/arrangement';
import {
  deleteSection,
  heirOf,
  placeSection,
} from '../../utils/dashboardEdits';

export default function SectionsScreen() {
  const { dashboard, arrange, outcome, undo } = useArranging();
  // `{asks: 'name' | 'delete', section}`. A name without a section adds one.
  const [dialog, setDialog] = useState(null);
  const closeDialog = () => setDialog(null);
  const { sections } = dashboard;
  const panelsOf = panelsBySection(dashboard);
  const hint = sections.length > 1 ? 'Hold a section, then drag it' : null;

  function place({ id, name }, index) {
    arrange(
      before => placeSection(before, id, index),
      `Moved “${name}” to place ${index + 1}`,
    );
  }

  function remove({ id, name }, choice) {
    arrange(before => deleteSection(before, id, choice), `Deleted “${name}”`);
    closeDialog();
  }

  function askOrRemove(section) {
    const panelCount = panelsOf.get(section.id)?.length;
    if (panelCount > 0) {
      setDialog({ asks: 'delete', section, panelCount });
    } else {
      remove(section, { withPanels: false });
    }
  }

  return (
    <Page title="Sections" subtitle={outcome ?? hint}>
      {sections.length > 0 ? (
        <SortableSections
          sections={sections}
          panelsOf={panelsOf}
          onPlace={place}
          onRename={section => setDialog({ asks: 'name', section })}
          onDelete={askOrRemove}
        />
      ) : (
        <PageScroll>
          <EmptyState
            icon="view-agenda-outline"
            title="No sections yet"
            message="A section groups panels under a name, such as Battery or Tanks. Add your first one below."
          />
        </PageScroll>
      )}
      <UndoBar
        action="Add section"
        onAction={() => setDialog({ asks: 'name' })}
        onUndo={undo}
      />
      {dialog?.asks === 'name' && (
        <SectionNameDialog
          section={dialog.section}
          onSaved={closeDialog}
          onCancel={closeDialog}
        />
      )}
      {dialog?.asks === 'delete' && (
        <DeleteSectionQuestion
          section={dialog.section}
          panelCount={dialog.panelCount}
          heir={heirOf(dashboard, dialog.section.id)}
          onDelete={choice => remove(dialog.section, choice)}
          onCancel={closeDialog}
        />
      )}
    </Page>
  );
}
