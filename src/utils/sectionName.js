import { object } from 'yup';
import { sectionNameSchema } from './panelSchema';

/** Two names with the same key look alike to an owner. */
export const sectionNameKey = name => name.normalize().toLowerCase();

/** The form that names a section, beside the dashboard's `otherSections`. */
export function sectionFormSchema(otherSections) {
  const taken = new Set(otherSections.map(({ name }) => sectionNameKey(name)));
  return object({
    name: sectionNameSchema.test(
      'free',
      'Another section has this name',
      name => !taken.has(sectionNameKey(name)),
    ),
  });
}
