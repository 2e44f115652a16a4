import { object, string } from 'yup';

// Mail and chat apps wrap long words, and some add invisible characters.
const withoutSpaces = text => text.replace(/[\s\u200B\u2060]/g, '');

/** The Connect form. Casting it cleans what was pasted. */
export const credentialsSchema = object({
  email: string()
    .transform(withoutSpaces)
    .required('Enter the e-mail address of your VRM account')
    .matches(/^[^@]+@[^@]+\.[^@]+$/, {
      message: 'This is not a valid e-mail address',
      excludeEmptyString: true,
    })
    .max(254, 'An e-mail address has at most 254 characters'),
  token: string()
    .transform(text => withoutSpaces(text.replace(/^\s*token\s+/i, '')))
    .required('Paste your access token')
    .matches(/^[!-~]*$/, 'A token has no accents or symbols like these')
    .max(4096, 'A token has at most 4,096 characters'),
});
