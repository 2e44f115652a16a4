import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { v4 as uuid } from 'uuid';
import { editDashboard, selectDashboard } from '../../store/slices/dashboards';
import { saveSection } from '../../utils/dashboardEdits';
import { sectionFormSchema } from '../../utils/sectionName';

/** The form that renames `section`, or adds one when there is none. */
export function useSectionForm(section, onSaved) {
  const dispatch = useDispatch();
  const sections = useSelector(state => selectDashboard(state).sections);
  // Chosen once, so that a double tap cannot add two sections.
  const [id] = useState(() => section?.id ?? uuid());
  const others = sections.filter(other => other.id !== id);
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(sectionFormSchema(others)),
    defaultValues: { name: section?.name ?? '' },
  });

  function save({ name }) {
    dispatch(editDashboard(dashboard => saveSection(dashboard, { id, name })));
    onSaved(id);
  }

  return { control, submit: handleSubmit(save) };
}
