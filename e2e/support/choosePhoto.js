const path = require('node:path');

const POSTER_PATH = path.join(
  __dirname,
  '../../server/hereabouts/media/poster_images/outdoors-1.jpg',
);

/** Presses "Choose from library" in the open sheet and picks `file`. */
async function choosePhoto(page, file = POSTER_PATH) {
  const chooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', {name: 'Choose from library'}).click();
  await (await chooserPromise).setFiles(file);
}

module.exports = {choosePhoto};
