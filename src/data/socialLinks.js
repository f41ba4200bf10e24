/** `profileUrl` followed by a handle is that network's profile address. */
export const SOCIAL_LINK_KINDS = [
  {kind: 'website', name: 'Website', icon: 'globe-outline'},
  {
    kind: 'instagram',
    name: 'Instagram',
    icon: 'logo-instagram',
    profileUrl: 'https://instagram.com/',
  },
  {
    kind: 'facebook',
    name: 'Facebook',
    icon: 'logo-facebook',
    profileUrl: 'https://facebook.com/',
  },
  {
    kind: 'tiktok',
    name: 'TikTok',
    icon: 'logo-tiktok',
    profileUrl: 'https://tiktok.com/@',
  },
  {
    kind: 'youtube',
    name: 'YouTube',
    icon: 'logo-youtube',
    profileUrl: 'https://youtube.com/@',
  },
  {kind: 'x', name: 'X', icon: 'logo-x', profileUrl: 'https://x.com/'},
];

export function getSocialLinkKind(kind) {
  return SOCIAL_LINK_KINDS.find(linkKind => linkKind.kind === kind);
}
