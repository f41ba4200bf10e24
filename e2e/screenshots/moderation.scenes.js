const {defineScenes} = require('./harness/defineScenes');

async function openSegment({app, page}, name) {
  await app.navigate('Moderation');
  await page.getByRole('tab', {name}).click();
}

/** Leaves one suspension in force, so that the history has a reversible row. */
async function suspendNewUser({api, user}) {
  const {items} = await user.get('/moderation/decisions?reversibleOnly=true');
  if (items.length > 0) {
    return;
  }
  const {id} = await api.createOrganizer({displayName: 'Ticket Deals'});
  await user.post('/reports', {
    targetType: 'profile',
    targetId: id,
    reason: 'spam',
  });
  const reports = await user.get('/moderation/reports?limit=100');
  const report = reports.items.find(({targetId}) => targetId === id);
  await user.post(`/moderation/reports/${report.id}/decision`, {
    action: 'suspend_user',
    reason: 'The account resells tickets to free events.',
  });
}

const scenes = [
  {
    name: 'events',
    dataPath: /^\/moderation\/events$/,
    open: context => openSegment(context, 'Events'),
  },
  {
    name: 'preview',
    async prepare({user}) {
      const {items} = await user.get('/moderation/events');
      return {event: items.find(item => item.approvedValues)};
    },
    open: ({app, event: {id, approvedValues}}) =>
      app.navigate('ModerationPreview', {eventId: id, approvedValues}),
  },
  {
    name: 'reject',
    async open(context) {
      await openSegment(context, 'Events');
      await context.page
        .getByRole('button', {name: /^Reject/})
        .first()
        .click();
      await context.page
        .getByRole('button', {name: 'Too vague'})
        .dispatchEvent('click');
    },
  },
  {
    name: 'reports',
    dataPath: /^\/moderation\/reports$/,
    open: context => openSegment(context, 'Reports'),
  },
  {
    name: 'history',
    dataPath: /^\/moderation\/decisions$/,
    prepare: suspendNewUser,
    open: context => openSegment(context, 'History'),
  },
];

defineScenes(
  'moderation',
  scenes.map(scene => ({account: 'moderator', ...scene})),
);
