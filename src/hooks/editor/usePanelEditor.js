import { useEffect, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { v4 as uuid } from 'uuid';
import { editDashboard, selectPanel } from '../../store/slices/dashboards';
import { deletePanel } from '../../utils/dashboardEdits';
import { labelOfCopy } from '../../utils/panelForm';
import { onDevice } from '../../utils/relink';
import { useServices } from '../useRuntime';
import { useWatch } from '../useWatch';
import { useFieldScroll } from './useFieldScroll';
import { useLeaveGuard } from './useLeaveGuard';
import { usePanelForm } from './usePanelForm';
import { usePanelSaving } from './usePanelSaving';

/** The fields that can hold an error, from the top of the form. */
const TYPED_FIELDS = [
  'label',
  'unit',
  'min',
  'max',
  'warnLow',
  'warnHigh',
  'critLow',
  'critHigh',
];

/**
 * What the Panel Editor does. It adds a panel for `readingId` or edits
 * `panelId`; with both, it points that panel at that reading.
 */
export function usePanelEditor({ panelId, readingId }) {
  const dispatch = useDispatch();
  const { haptics } = useServices();
  // Chosen once, so that a double tap on Save cannot add two panels.
  const [id, setId] = useState(() => panelId ?? uuid());
  const stored = useSelector(state => selectPanel(state, panelId));
  const isCopy = Boolean(panelId) && id !== panelId;

  const form = usePanelForm(stored, readingId);
  const scroll = useFieldScroll();
  const guard = useLeaveGuard(form.isDirty || isCopy);
  const saving = usePanelSaving(guard.finish);
  useWatch([form.draft.readingId]);

  const linkedId = useRef(form.draft.readingId);
  useEffect(() => {
    if (readingId && readingId !== linkedId.current) {
      linkedId.current = readingId;
      form.relink(readingId);
      scroll.showTop();
    }
  });

  function showFirstError(errors) {
    const first = TYPED_FIELDS.find(field => errors[field]);
    haptics.warn();
    form.setFocus(first);
    scroll.showField(first);
  }

  function submit(toEdits) {
    return form.handleSubmit(
      fields => saving.save(toEdits({ ...fields, id })),
      showFirstError,
    )();
  }

  /** Saves the form, and moves its panel and `panels` to another device. */
  function relinkAll({ deviceId, panels }) {
    const others = panels.filter(panel => panel.id !== id);
    return submit(own =>
      [own, ...others].map(panel => onDevice(panel, deviceId)),
    );
  }

  function duplicate() {
    setId(uuid());
    form.change({ label: labelOfCopy(form.draft.label) });
    haptics.tap();
    scroll.showTop();
  }

  function remove() {
    dispatch(editDashboard(dashboard => deletePanel(dashboard, id)));
    haptics.tap();
    guard.finish();
  }

  return {
    form,
    scroll,
    guard,
    saving,
    stored,
    isCopy,
    save: () => submit(own => [own]),
    relinkAll,
    duplicate,
    remove,
  };
}
