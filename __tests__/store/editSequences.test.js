import { configureStore } from '@reduxjs/toolkit';
import fc from 'fast-check';
import {
  connection,
  installationChosen,
} from '../../src/store/slices/connection';
import {
  dashboards,
  editDashboard,
  selectDashboard,
} from '../../src/store/slices/dashboards';
import { entitlement } from '../../src/store/slices/entitlement';
import * as edits from '../../src/utils/dashboardEdits';
import { anyPanel } from '../../test/dashboards';

// Ids come from small pools, so edits meet both live and long-deleted things.
const panelId = fc.constantFrom('a', 'b', 'c', 'd', 'e', 'f');
const sectionId = fc.constantFrom('General', 'Power', 'Tanks');
const place = fc.nat(6);
const panel = fc
  .tuple(anyPanel(['battery/256/Soc', 'tank/20/Level']), panelId, sectionId)
  .map(([fields, id, home]) => ({ ...fields, id, sectionId: home }));

const step = (name, ...args) =>
  fc.record({ name: fc.constant(name), args: fc.tuple(...args) });

const sequences = fc.array(
  fc.oneof(
    { arbitrary: step('savePanel', panel), weight: 5 },
    step('changePanel', panelId, fc.constant({ kind: 'gaugeRing' })),
    step('deletePanel', panelId),
    step('movePanel', panelId, sectionId),
    step('placePanel', panelId, place),
    step(
      'saveSection',
      sectionId.map(id => ({ id, name: id })),
    ),
    step('placeSection', sectionId, place),
    step('deleteSection', sectionId, fc.record({ withPanels: fc.boolean() })),
    step('setColumns', fc.constantFrom(1, 2)),
  ),
  { minLength: 20, maxLength: 60 },
);

/** Calls `check(after, before, edit)` after each edit of many sequences. */
function afterEveryEdit(check) {
  fc.assert(
    fc.property(sequences, sequence => {
      const store = configureStore({
        reducer: {
          connection: connection.reducer,
          dashboards: dashboards.reducer,
          entitlement: entitlement.reducer,
        },
      });
      store.dispatch(installationChosen('van'));
      for (const { name, args } of sequence) {
        const before = selectDashboard(store.getState());
        store.dispatch(editDashboard(old => edits[name](old, ...args)));
        check(selectDashboard(store.getState()), before, { name, args });
      }
    }),
  );
}

function isDeletedBy({ name, args: [id, choice] }, each) {
  return name === 'deletePanel'
    ? each.id === id
    : name === 'deleteSection' && choice.withPanels && each.sectionId === id;
}

const idsOf = items => items.map(({ id }) => id);

test('no sequence of edits loses a panel that the owner did not delete', () => {
  afterEveryEdit((after, before, edit) => {
    const kept = before.panels.filter(each => !isDeletedBy(edit, each));

    expect(idsOf(after.panels)).toEqual(expect.arrayContaining(idsOf(kept)));
  });
});

test('no sequence of edits doubles a panel or a section', () => {
  afterEveryEdit(({ panels, sections }) => {
    const ids = idsOf([...panels, ...sections]);

    expect(ids).toEqual([...new Set(ids)]);
  });
});

test('no sequence of edits leaves a panel without a section', () => {
  afterEveryEdit(({ panels, sections }) => {
    const homes = panels.map(each => each.sectionId);

    expect(idsOf(sections)).toEqual(expect.arrayContaining(homes));
  });
});

test('no sequence of edits gives a device a third free gauge', () => {
  afterEveryEdit(({ panels }) => {
    const gauges = panels.filter(
      ({ deviceId, kind }) =>
        deviceId === 'tank/20' && kind.startsWith('gauge'),
    );

    expect(gauges.length).toBeLessThanOrEqual(2);
  });
});
