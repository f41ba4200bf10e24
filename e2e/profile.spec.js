const {choosePhoto} = require('./support/choosePhoto');
const {expect, test} = require('./support/fixtures');
const {getButton} = require('./support/locators');

async function openProfile(app, user) {
  await app.open({user});
  await app.openTab('Profile');
}

async function openPhotoEditor(app, user, file) {
  await openProfile(app, user);
  await getButton(app.page, 'Add photo').click();
  await choosePhoto(app.page, file);
}

/** A 600x400 PNG: red and green on the top row, blue and white below. */
async function createQuadrantPhoto(page) {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), {
      width: 600,
      height: 400,
    });
    const context = canvas.getContext('2d');
    ['red', 'lime', 'blue', 'white'].forEach((color, index) => {
      context.fillStyle = color;
      context.fillRect(
        (index % 2) * 300,
        Math.floor(index / 2) * 200,
        300,
        200,
      );
    });
    return canvas.toDataURL();
  });
  const buffer = Buffer.from(dataUrl.split(',')[1], 'base64');
  return {name: 'photo.png', mimeType: 'image/png', buffer};
}

/** Returns the RGB values at the center of each quadrant of an encoded image. */
function sampleQuadrants(page, buffer) {
  return page.evaluate(
    async bytes => {
      const image = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      const context = new OffscreenCanvas(100, 100).getContext('2d');
      context.drawImage(image, 0, 0, 100, 100);
      return [
        [30, 30],
        [70, 30],
        [30, 70],
        [70, 70],
      ].flatMap(([x, y]) => [
        ...context.getImageData(x, y, 1, 1).data.slice(0, 3),
      ]);
    },
    [...buffer],
  );
}

test('completing the profile pays 50 coins', async ({api, app, page}) => {
  await openPhotoEditor(app, await api.createUser());
  await getButton(page, 'Save').click();

  await getButton(page, 'Edit profile').click();
  await page.getByRole('textbox', {name: 'Name'}).fill('Zoë Kim');
  await page.getByRole('textbox', {name: 'Bio'}).fill('New in town.');
  await getButton(page, 'City, Choose').click();
  await page.getByLabel('Search cities').fill('sao paulo');
  await page
    .getByRole('button', {name: /^São Paulo/})
    .first()
    .click();
  await page.getByRole('checkbox', {name: 'Music'}).click();
  await getButton(page, 'Save').click();

  await expect(page.getByText('You earned 50 coins')).toBeVisible();
  await expect(page.getByRole('heading', {name: 'Zoë Kim'})).toBeVisible();
  await expect(page.getByText('São Paulo · Music')).toBeVisible();
});

for (const {name, buttonNames, dragOffset} of [
  {name: 'rotated', buttonNames: ['Rotate']},
  {
    name: 'rotated, zoomed and moved',
    buttonNames: [
      'Rotate',
      'Rotate',
      'Rotate',
      'Zoom in',
      'Zoom in',
      'Zoom in',
    ],
    dragOffset: {x: 5, y: 150},
  },
]) {
  test(`a ${name} photo is saved as the editor shows it`, async ({
    api,
    app,
    page,
  }) => {
    const user = await api.createUser();
    await openPhotoEditor(app, user, await createQuadrantPhoto(page));
    await page.getByRole('radio', {name: 'Cool'}).click();
    for (const buttonName of buttonNames) {
      await getButton(page, buttonName).click();
    }
    const stage = page.getByRole('img', {name: 'Photo crop area'});
    if (dragOffset) {
      await app.drag(stage, dragOffset);
    }
    const previewValues = await sampleQuadrants(page, await stage.screenshot());

    await getButton(page, 'Save').click();

    await expect(getButton(page, 'Change photo')).toBeVisible();
    const photo = await page.request.get((await user.get('/me')).photoUrl);
    const savedValues = await sampleQuadrants(page, await photo.body());
    const differences = savedValues.map((value, index) =>
      Math.abs(value - previewValues[index]),
    );
    expect(Math.max(...differences)).toBeLessThan(8);
  });
}

test('a failed upload changes nothing and can be retried', async ({
  api,
  app,
  page,
}) => {
  const user = await api.createUser();
  await openPhotoEditor(app, user);
  await page.route('**/media', route => route.abort(), {times: 1});

  await getButton(page, 'Save').click();
  await expect(page.getByText('Your photo wasn’t changed')).toBeVisible();
  expect((await user.get('/me')).photoUrl).toBeNull();
  await getButton(page, 'Retry').click();

  await expect(getButton(page, 'Change photo')).toBeVisible();
});

test('organizer mode switches the tabs in both directions', async ({
  api,
  app,
  page,
}) => {
  await openProfile(app, await api.createUser());

  await page.getByRole('button', {name: 'Switch to organizer mode'}).click();
  await getButton(page, 'Start organizing').click();
  await expect(
    page.getByRole('tab', {name: 'Dashboard', selected: true}),
  ).toBeVisible();

  await page.getByRole('tab', {name: 'Profile'}).click();
  await page.getByRole('button', {name: 'Switch to participant mode'}).click();
  await expect(
    page.getByRole('tab', {name: 'Discover', selected: true}),
  ).toBeVisible();
});

test('a notification toggle is saved', async ({api, app, page}) => {
  const user = await api.createUser();
  await app.open({user});
  await app.navigate('NotificationSettings');

  await page.getByRole('switch', {name: 'Prize draws'}).click();

  await expect
    .poll(async () => (await user.get('/me')).notifyPrefs)
    .toEqual({newEvents: true, draws: false, reminders: true});
});

test('Download my data shares a JSON file', async ({api, app, page}) => {
  await openProfile(app, await api.createUser({displayName: 'Zoë Kim'}));
  await getButton(page, 'Privacy and your data').click();

  await page.getByRole('button', {name: 'Download my data'}).click();

  await expect.poll(async () => (await app.getDevice()).shares).toHaveLength(1);
  const [{text}] = (await app.getDevice()).shares;
  expect(JSON.parse(text).account.displayName).toBe('Zoë Kim');
});

test('signing out ends the session on the server', async ({api, app, page}) => {
  const user = await api.createUser();
  await openProfile(app, user);

  await getButton(page, 'Sign out').click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Sign out'})
    .click();

  await expect(getButton(page, 'Continue with Google')).toBeVisible();
  await expect(() => expect(user.get('/me')).rejects.toThrow('401')).toPass();
});

test('deleting the account signs out and frees the seat', async ({
  api,
  app,
  page,
}) => {
  const event = await api.publishEvent(await api.createOrganizer());
  const user = await api.createUser();
  await user.post(`/events/${event.id}/join`);
  await openProfile(app, user);
  await getButton(page, 'Privacy and your data').click();
  await getButton(page, 'Delete my account').click();
  await expect(page.getByText('You give up your spots')).toBeVisible();

  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete for good').click();

  await expect(getButton(page, 'Continue with Google')).toBeVisible();
  await expect
    .poll(async () => (await api.guest.get(`/events/${event.id}`)).joinCount)
    .toBe(0);
});
