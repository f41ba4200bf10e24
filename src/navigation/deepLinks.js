const LINK_PATTERN = /\/([eo])\/([0-9a-f-]{36})\/?(?:[?#]|$)/i;

/** Map `hereabouts://e/{id}` or `https://host/o/{id}` to a route, or null. */
export function parseDeepLink(url) {
  const match = LINK_PATTERN.exec(url ?? '');
  if (!match) {
    return null;
  }
  const [, kind, id] = match;
  return kind.toLowerCase() === 'e'
    ? {name: 'EventDetail', params: {eventId: id}}
    : {name: 'OrganizerProfile', params: {organizerId: id}};
}
