const fs = require('node:fs');
const path = require('node:path');

const COLUMN_COUNT = 5;
const IMAGES_PER_SHEET = 10;

function renderFigure(imagePath) {
  const data = fs.readFileSync(imagePath, 'base64');
  return `<figure>
    <figcaption>${path.basename(imagePath, '.png')}</figcaption>
    <img srcset="data:image/png;base64,${data} 2x" />
  </figure>`;
}

function renderSheet(imagePaths) {
  return `<style>
    body { display: grid; grid-template-columns: repeat(${COLUMN_COUNT}, auto); gap: 16px;
      width: max-content; margin: 0; padding: 16px; background: #c9cfdc; font: bold 18px sans-serif }
    figure { margin: 0 }
  </style>${imagePaths.map(renderFigure).join('')}`;
}

/** Tiles the images of `directory` into `<directory>-1.png`, `-2.png` and so on. */
async function writeContactSheets(browser, directory) {
  const imagePaths = fs
    .readdirSync(directory)
    .sort()
    .map(fileName => path.join(directory, fileName));
  const page = await browser.newPage({deviceScaleFactor: 1});
  for (let index = 0; index * IMAGES_PER_SHEET < imagePaths.length; index++) {
    const start = index * IMAGES_PER_SHEET;
    await page.setContent(
      renderSheet(imagePaths.slice(start, start + IMAGES_PER_SHEET)),
    );
    await page
      .locator('body')
      .screenshot({path: `${directory}-${index + 1}.png`});
  }
  await page.close();
}

module.exports = {writeContactSheets};
