const {setTimeout: sleep} = require('node:timers/promises');

// Longer than any screen or sheet transition.
const IDLE_TIME_MS = 900;
const POLL_INTERVAL_MS = 100;

/** Returns a function that waits until `page` has had no request for a while. */
function trackRequests(page) {
  const pendingRequests = new Set();
  let lastActivityTime = Date.now();

  function finishRequest(request) {
    pendingRequests.delete(request);
    lastActivityTime = Date.now();
  }

  page.on('request', request => {
    if (!request.url().includes('/stream')) {
      pendingRequests.add(request);
    }
  });
  page.on('requestfinished', finishRequest);
  page.on('requestfailed', finishRequest);

  return async function waitUntilIdle({ignorePendingRequests} = {}) {
    lastActivityTime = Date.now();
    while (
      (pendingRequests.size > 0 && !ignorePendingRequests) ||
      Date.now() - lastActivityTime < IDLE_TIME_MS
    ) {
      await sleep(POLL_INTERVAL_MS);
    }
  };
}

module.exports = {trackRequests};
