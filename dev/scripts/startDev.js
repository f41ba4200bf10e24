const {spawnSync} = require('node:child_process');
const {setTimeout: sleep} = require('node:timers/promises');
const {concurrently} = require('concurrently');

const {BUNDLE_PATH} = require('../browser/servePreviewPage');
const {getPorts} = require('../ports');

const POLL_INTERVAL_MS = 300;

const PREREQUISITES = [
  {
    command: 'poetry --version',
    message:
      'Poetry is missing: install it from https://python-poetry.org/docs/.',
  },
  {
    command: 'poetry -C server run python -c "import fastapi"',
    message: 'The server packages are missing: run `poetry -C server install`.',
  },
];

function checkPrerequisites() {
  const missingPrerequisite = PREREQUISITES.find(
    ({command}) => spawnSync(command, {shell: true}).status !== 0,
  );
  if (missingPrerequisite) {
    console.error(missingPrerequisite.message);
    process.exit(1);
  }
}

async function waitForResponse(url) {
  for (;;) {
    try {
      return await fetch(url);
    } catch {
      await sleep(POLL_INTERVAL_MS, undefined, {ref: false});
    }
  }
}

async function announceReadiness({apiPort, metroPort}) {
  const [bundleResponse] = await Promise.all([
    waitForResponse(`http://127.0.0.1:${metroPort}${BUNDLE_PATH}`),
    waitForResponse(`http://127.0.0.1:${apiPort}/health`),
  ]);
  await bundleResponse.arrayBuffer();
  if (bundleResponse.ok) {
    console.log(`\nHereabouts is ready: http://localhost:${metroPort}/preview`);
  }
  process.send?.({isBundleValid: bundleResponse.ok});
}

function startServices({metroPort}) {
  const serverArguments = process.argv.slice(2).join(' ');
  return concurrently(
    [
      {
        name: 'server',
        command: `poetry -C server run python -m dev ${serverArguments}`,
      },
      {
        name: 'metro',
        command: `npx --no -- react-native start --config dev/metro.config.js --port ${metroPort} --no-interactive`,
      },
    ],
    {killOthersOn: ['failure', 'success'], prefixColors: ['cyan', 'magenta']},
  );
}

// A test run that is killed closes the IPC channel without running its teardown.
process.once('disconnect', () => process.kill(process.pid, 'SIGTERM'));

const ports = getPorts();
checkPrerequisites();
startServices(ports).result.then(
  () => process.exit(0),
  () => process.exit(1),
);
announceReadiness(ports);
