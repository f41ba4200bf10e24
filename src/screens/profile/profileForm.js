import {object, string} from 'yup';
import {SOCIAL_LINK_KINDS} from '../../data/socialLinks';
import {buildTextSchema} from '../../utils/validation';

export const MAX_NAME_LENGTH = 50;
export const MAX_BIO_LENGTH = 300;
const MAX_LINK_LENGTH = 200;

const HANDLE_PATTERN = /^(?:@([\w.-]+)|([\w-]+))$/;
const SCHEME_PATTERN = /^[a-z][a-z\d+-]*:/i;
const HTTPS_URL_PATTERN =
  /^https:\/\/[^\s/?#@:.]+(\.[^\s/?#@:.]+)+(:\d+)?([/?#]\S*)?$/i;

/** Expand what people type, such as "@name" or "example.com", into a URL. */
export function normalizeSocialLink({profileUrl}, text = '') {
  const link = text.trim();
  const handleMatch = profileUrl && link.match(HANDLE_PATTERN);
  if (handleMatch) {
    return profileUrl + (handleMatch[1] ?? handleMatch[2]);
  }
  return !link || SCHEME_PATTERN.test(link) ? link : `https://${link}`;
}

function buildLinkSchema(linkKind) {
  return string()
    .label(linkKind.name)
    .transform(text => normalizeSocialLink(linkKind, text))
    .max(MAX_LINK_LENGTH, `Use at most ${MAX_LINK_LENGTH} characters.`)
    .matches(HTTPS_URL_PATTERN, {
      excludeEmptyString: true,
      message: 'Enter a secure link, such as https://example.com.',
    });
}

export const profileSchema = object({
  displayName: buildTextSchema({max: MAX_NAME_LENGTH})
    .label('Name')
    .required('Enter your name.'),
  bio: buildTextSchema({max: MAX_BIO_LENGTH}).label('Bio'),
  links: object(
    Object.fromEntries(
      SOCIAL_LINK_KINDS.map(linkKind => [
        linkKind.kind,
        buildLinkSchema(linkKind),
      ]),
    ),
  ),
});

/** Name an invalid field and its error, or return null when all are valid. */
export function describeInvalidField(values) {
  try {
    profileSchema.validateSync(values);
    return null;
  } catch ({params, message}) {
    return `${params.label}: ${message}`;
  }
}

export function buildFormValues(user) {
  const getUrl = kind =>
    user.socialLinks.find(link => link.kind === kind)?.url ?? '';
  return {
    displayName: user.displayName,
    bio: user.bio ?? '',
    city: user.city,
    categories: user.categories,
    links: Object.fromEntries(
      SOCIAL_LINK_KINDS.map(({kind}) => [kind, getUrl(kind)]),
    ),
  };
}

export function buildProfileChanges(values) {
  return {
    displayName: values.displayName.trim(),
    bio: values.bio.trim() || null,
    city: values.city,
    categories: values.categories,
    socialLinks: SOCIAL_LINK_KINDS.map(linkKind => ({
      kind: linkKind.kind,
      url: normalizeSocialLink(linkKind, values.links[linkKind.kind]),
    })).filter(({url}) => url),
  };
}
