const {fork} = require('node:child_process');
const {once} = require('node:events');
const fs = require('node:fs');
const net = require('node:net');

const {getPorts} = require('../../dev/ports');

const LOG_PATH = 'test-results/services.log';

async function findFreePorts(count) {
  const servers = Array.from({length: count}, () => net.createServer());
  await Promise.all(servers.map(server => once(server.listen(0), 'listening')));
  const ports = servers.map(server => String(server.address().port));
  await Promise.all(servers.map(server => once(server.close(), 'close')));
  return ports;
}

function createStartupError() {
  const log = fs.readFileSync(LOG_PATH, 'utf8');
  return new Error(`The dev services did not start:\n${log}`);
}

/**
 * Starts `npm run dev` on free ports and a temporary database, and returns the
 * teardown. Test workers read the ports from the environment.
 */
module.exports = async function startServices() {
  if (process.env.REUSE_DEV_SERVER) {
    const {apiPort, metroPort} = getPorts();
    Object.assign(process.env, {API_PORT: apiPort, METRO_PORT: metroPort});
    return undefined;
  }

  const [API_PORT, METRO_PORT, SMTP_PORT] = await findFreePorts(3);
  Object.assign(process.env, {API_PORT, METRO_PORT, SMTP_PORT});
  fs.mkdirSync('test-results', {recursive: true});
  const logFile = fs.openSync(LOG_PATH, 'w');
  const services = fork('dev/scripts/startDev.js', ['--temporary'], {
    stdio: ['ignore', logFile, logFile, 'ipc'],
  });
  const exited = once(services, 'exit');

  async function stopServices() {
    services.kill('SIGTERM');
    await exited;
  }

  const [readiness] = await Promise.race([once(services, 'message'), exited]);
  if (!readiness?.isBundleValid) {
    await stopServices();
    throw createStartupError();
  }
  return stopServices;
};
