import { useCallback, useState } from 'react';
import MoveSheet from '../../components/arrange/MoveSheet';
import TileBoard from '../../components/arrange/TileBoard';
import UndoBar from '../../components/arrange/UndoBar';
import Page from '../../components/layout/Page';
import { useArranging } from '../../hooks/arrange/useArranging';
import { movePanel, placePanel } from '../../utils/dashboardEdits';

/** The dashboard's edit mode. Every move is saved as it is made. */
export default function ArrangeScreen({ navigation, route }) {
  const { dashboard, arrange, outcome, undo } = useArranging();
  const [markedId, setMarkedId] = useState(route.params?.panelId);
  const [movingId, setMovingId] = useState(null);
  const moving = dashboard.panels.find(({ id }) => id === movingId);

  const place = useCallback(
    ({ id, label }, index) => {
      arrange(
        before => placePanel(before, id, index),
        `Moved “${label}” to place ${index + 1}`,
      );
      setMarkedId(id);
      setMovingId(null);
    },
    [arrange],
  );

  function move({ id, label }, sectionId) {
    arrange(before => movePanel(before, id, sectionId), `Moved “${label}”`);
    setMarkedId(id);
    setMovingId(null);
  }

  return (
    <Page
      title="Arrange panels"
      subtitle={outcome ?? 'Hold a tile, then drag it'}
    >
      <TileBoard
        dashboard={dashboard}
        markedId={markedId}
        onPlace={place}
        onMove={setMovingId}
      />
      <UndoBar
        action="Done"
        onAction={() => navigation.goBack()}
        onUndo={undo}
      />
      {moving && (
        <MoveSheet
          dashboard={dashboard}
          panel={moving}
          onPlace={index => place(moving, index)}
          onMove={sectionId => move(moving, sectionId)}
          onCancel={() => setMovingId(null)}
        />
      )}
    </Page>
  );
}
