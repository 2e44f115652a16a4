import { object, string } from 'yup';

export const MAX_SECTION_NAME_LENGTH = 40;

/** Two names with the same key look alike to an owner. */
export const sectionNameKey = name => name.normalize().toLowerCase();

/** Casting a name trims it and puts it on one line. */
export const sectionName = string()
  .transform(text => text.replace(/[\s\u200B]+/g, ' ').trim())
  .required('Enter a name')
  .test(
    'short',
    `A name has at most ${MAX_SECTION_NAME_LENGTH} characters`,
    (name = '') => [...name].length <= MAX_SECTION_NAME_LENGTH,
  );

/** The form that names a section, beside the dashboard's `otherSections`. */
export function sectionFormSchema(otherSections) {
  const taken = new Set(otherSections.map(({ name }) => sectionNameKey(name)));
  return object({
    name: sectionName.test(
      'free',
      'Another section has this name',
      name => !taken.has(sectionNameKey(name)),
    ),
  });
}
