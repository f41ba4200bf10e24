/** How each action is offered and confirmed, and how the history names it. */
export const MODERATION_ACTIONS = {
  approve_event: {pastLabel: 'Event approved', tone: 'success'},
  reject_event: {pastLabel: 'Event rejected', tone: 'danger'},
  dismiss_report: {
    label: 'Dismiss report',
    message: 'Nothing is taken down. Only moderators see your note.',
    pastLabel: 'Report dismissed',
    tone: 'neutral',
  },
  hide_review: {
    label: 'Hide review',
    message:
      'The review leaves the profile and the rating. Its author reads your reason. You can reverse this in History.',
    pastLabel: 'Review hidden',
    tone: 'danger',
    reversingAction: 'unhide_review',
  },
  unhide_review: {
    label: 'Restore review',
    message:
      'The review returns to the profile and the rating. Its author reads your reason.',
    pastLabel: 'Review restored',
    tone: 'success',
  },
  cancel_event: {
    label: 'Cancel event',
    message:
      'Everyone who joined is told, and an open draw is refunded. The organizer reads your reason. This can’t be reversed.',
    pastLabel: 'Event cancelled',
    tone: 'danger',
  },
  cancel_draw: {
    label: 'Cancel draw',
    message:
      'Every entry is refunded. The organizer reads your reason. This can’t be reversed.',
    pastLabel: 'Draw cancelled',
    tone: 'danger',
  },
  suspend_user: {
    label: 'Suspend account',
    message:
      'They are signed out, their profile and events are hidden, and their open draw entries are voided. They read your reason. You can lift this in History.',
    pastLabel: 'Account suspended',
    tone: 'danger',
    reversingAction: 'reinstate_user',
  },
  reinstate_user: {
    label: 'Lift suspension',
    message:
      'They can sign in again, and their profile and events return. Voided draw entries stay void.',
    pastLabel: 'Suspension lifted',
    tone: 'success',
  },
};
