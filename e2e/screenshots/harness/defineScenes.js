const fs = require('node:fs');
const path = require('node:path');

const {test: journeyTest} = require('../../support/fixtures');
const {auditControls} = require('./auditControls');
const {STATES} = require('./states');
const {trackRequests} = require('./trackRequests');
const {writeContactSheets} = require('./writeContactSheets');

const OUTPUT_DIRECTORY = 'screenshots';
const SEED_POSITION = {lat: 41.89, lng: -87.645};

const test = journeyTest.extend({position: SEED_POSITION});

function listStateNames({states, dataPath}) {
  return (
    states ??
    Object.keys(STATES).filter(name => dataPath || !STATES[name].needsDataPath)
  );
}

async function showScene({scene, stateName, api, app}) {
  const {
    account = 'participant',
    dataPath,
    device,
    preferences,
    storage,
  } = scene;
  const {page} = app;
  const state = STATES[stateName];
  const waitUntilIdle = trackRequests(page);
  const accountUser = account && (await api.signIn(account));
  const data = await scene.prepare?.({api, user: accountUser, stateName});
  const user = data?.user ?? accountUser;

  await state.beforeOpen?.(page, dataPath);
  await app.open({user, device, preferences, storage});
  await scene.open?.({...data, api, app, page, user, stateName});
  await waitUntilIdle({ignorePendingRequests: state.hasPendingRequests});
  if (state.afterOpen) {
    await state.afterOpen(page);
    await waitUntilIdle();
  }
}

/** Registers one capture for each state of each scene. See docs/development.md. */
function defineScenes(area, scenes) {
  const directory = path.join(OUTPUT_DIRECTORY, area);

  test.beforeAll(() => fs.mkdirSync(directory, {recursive: true}));
  test.afterAll(({browser}) => writeContactSheets(browser, directory));

  for (const scene of scenes) {
    for (const stateName of listStateNames(scene)) {
      test(`${scene.name} ${stateName}`, async ({api, app, page}) => {
        await showScene({scene, stateName, api, app});
        await page.screenshot({
          path: path.join(directory, `${scene.name}.${stateName}.png`),
        });
        for (const fault of await page.evaluate(auditControls)) {
          console.warn(`    ${scene.name} ${stateName}: ${fault}`);
        }
        await page.unrouteAll({behavior: 'ignoreErrors'});
      });
    }
  }
}

module.exports = {defineScenes};
