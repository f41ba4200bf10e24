/** The swipe cards are stacked in document order, so the top one is last. */
function getTopCard(page) {
  return page.getByTestId('swipe-card').last();
}

/** `scope` is a page or a locator. A string `name` must match exactly. */
function getButton(scope, name) {
  return scope.getByRole('button', {name, exact: true});
}

async function openFavorites(page, segmentName = 'Saved') {
  await page.getByRole('tab', {name: 'Favorites'}).click();
  await page.getByRole('tab', {name: segmentName}).click();
}

module.exports = {getButton, getTopCard, openFavorites};
