const {expect, test} = require('./support/fixtures');

test('an outage during a token refresh does not sign the user out', async ({
  api,
  app,
  page,
}) => {
  const event = await api.publishEvent(await api.createOrganizer());
  const user = await api.createUser();
  const outageUrlPattern = /\/(auth\/refresh|health)$/;
  await page.route(outageUrlPattern, route =>
    route.fulfill({
      status: 503,
      json: {code: 'service_unavailable', message: 'Try again in a moment.'},
    }),
  );
  const failedProbe = page.waitForResponse(/\/health$/);

  const opening = app.open({
    user: {tokens: {...user.tokens, accessToken: 'expired'}},
  });
  await failedProbe;
  await page.unroute(outageUrlPattern);
  await opening;
  await app.navigate('EventDetail', {eventId: event.id});
  await page.getByRole('button', {name: /^Join/}).click();

  await expect
    .poll(async () => (await user.get(`/events/${event.id}`)).isJoined)
    .toBe(true);
});
