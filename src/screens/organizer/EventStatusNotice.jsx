import {Notice} from '../../components/ui';

const CHANGES_HIDDEN =
  'It’s off Discover and takes no new joins. People who joined keep their spots and see the last approved details.';

function getNotice({group, publishedAt, rejectReason}) {
  if (group === 'submitted') {
    return publishedAt
      ? {title: 'Changes in review', message: CHANGES_HIDDEN}
      : {
          title: 'Waiting for a moderator',
          message: 'We’ll notify you as soon as there’s a decision.',
        };
  }
  if (rejectReason && ['rejected', 'draft'].includes(group)) {
    return {
      title: 'Edit it, then submit again',
      message: rejectReason,
      tone: 'danger',
    };
  }
  if (group === 'draft' && publishedAt) {
    return {title: 'Changes not submitted', message: CHANGES_HIDDEN};
  }
  return null;
}

/** Says what a status other than published means for the organizer. */
export function EventStatusNotice({event}) {
  const notice = getNotice(event);
  return notice && <Notice {...notice} />;
}
