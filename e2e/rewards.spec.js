const {test, expect} = require('./support/fixtures');

const EVENT_ROUTES_BY_ACTION = {
  view_events: 'views',
  favorite: 'favorite',
  join: 'join',
  share_event: 'shares',
};

/** Completes one of today's event challenges, whichever weekday it is. */
async function completeChallenge(api, user) {
  const {items} = await user.get('/challenges');
  const challenge = items.find(({action}) => action in EVENT_ROUTES_BY_ACTION);
  const organizer = await api.createOrganizer();
  for (let index = 0; index < challenge.target; index += 1) {
    const {id} = await api.publishEvent(organizer);
    await user.post(
      `/events/${id}/${EVENT_ROUTES_BY_ACTION[challenge.action]}`,
    );
  }
  return challenge;
}

test('a finished challenge pays its reward once and refuses a second claim', async ({
  api,
  app,
  page,
}) => {
  const user = await api.createUser();
  const {id, title, reward} = await completeChallenge(api, user);
  await app.open({user});
  await page.getByRole('tab', {name: 'Rewards'}).click();
  const claimButton = page.getByRole('button', {
    name: `Claim ${reward} coins for ${title}`,
  });

  await claimButton.click();

  await expect(page.getByLabel(`Balance: ${reward} coins`)).toBeVisible();
  await expect(claimButton).toBeHidden();
  await expect(user.post(`/challenges/${id}/claim`)).rejects.toThrow(
    'challenge_already_claimed',
  );
  expect((await user.get('/me')).coinBalance).toBe(reward);
});

test('sharing the app twice pays once and shows in the coin history', async ({
  api,
  app,
  page,
}) => {
  await app.open({user: await api.createUser()});
  await page.getByRole('button', {name: '0 coins, earn more'}).click();
  const shareButton = page.getByRole('button', {name: /^Share Hereabouts/});

  await shareButton.click();
  await expect(page.getByLabel('Balance: 10 coins')).toBeVisible();
  await shareButton.click();
  await page.getByRole('button', {name: 'Coin history'}).click();

  await expect(page.getByText('Shared Hereabouts')).toHaveCount(1);
  expect((await app.getDevice()).shares).toHaveLength(2);
});
