import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { selectDashboard } from '../../store/slices/dashboards';
import {
  convertForm,
  panelFormSchema,
  toDraftPanel,
  toFormValues,
} from '../../utils/panelForm';
import { suggestSectionId } from '../../utils/panelPlacement';
import { relinkPanel } from '../../utils/relink';
import { useReadingProfile } from './useReadingProfile';

const resolver = yupResolver(panelFormSchema);

/**
 * The editor's form, filled from the `stored` panel, or else with a suggestion
 * for `readingId`. `draft` is the panel that it describes so far.
 */
export function usePanelForm(stored, readingId) {
  const profileOf = useReadingProfile();
  const dashboard = useSelector(selectDashboard);
  const unitOrigins = useRef();

  // What the form was last filled from: `{profile, panel, keepsLimits}`.
  const [source, setSource] = useState(() => {
    const profile = profileOf(stored?.readingId ?? readingId);
    const sectionId = suggestSectionId(dashboard, profile.info.deviceId);
    return { profile, panel: stored ?? { ...profile.suggestion, sectionId } };
  });
  const { info, options } = source.profile;

  const {
    control,
    formState,
    getValues,
    handleSubmit,
    setFocus,
    setValue,
    trigger,
  } = useForm({
    resolver,
    mode: 'onBlur',
    shouldFocusError: false,
    defaultValues: toFormValues(source.panel),
  });
  const values = useWatch({ control });
  const draft = useMemo(
    () => toDraftPanel(values, source.panel, info),
    [values, source.panel, info],
  );

  // One field's error is often mended in another, so every change checks all.
  const hasErrors = Object.keys(formState.errors).length > 0;
  const contents = JSON.stringify(values);
  useEffect(() => {
    if (hasErrors) {
      trigger();
    }
  }, [contents, hasErrors, trigger]);

  function change(changes) {
    for (const [field, value] of Object.entries(changes)) {
      setValue(field, value, { shouldDirty: true });
    }
  }

  function changeUnit(unit) {
    const converted = convertForm(getValues(), info, unit, unitOrigins.current);
    unitOrigins.current = converted.origins;
    change(converted.changes);
  }

  function relink(newReadingId) {
    const profile = profileOf(newReadingId);
    const { panel, keepsLimits } = relinkPanel(draft, source.profile, profile);
    unitOrigins.current = undefined;
    setSource({ profile, panel, keepsLimits });
    change(toFormValues(panel));
  }

  return {
    control,
    info,
    options,
    draft,
    keepsLimits: source.keepsLimits,
    isDirty: formState.isDirty,
    change,
    changeUnit,
    relink,
    handleSubmit,
    setFocus,
  };
}
