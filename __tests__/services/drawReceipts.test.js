import {NETWORK_ERROR} from '../../dev/server/createInMemoryServer';
import {enterDraw} from '../../src/services/drawReceipts';
import {buildDraw, startEntryServer} from '../support/drawFixtures';

function listIdempotencyKeys(server) {
  return server
    .getRequests('enterDraw')
    .map(({headers}) => headers['Idempotency-Key']);
}

describe('the idempotency key', () => {
  const draw = buildDraw();
  const entry = {count: 2, rulesAccepted: true};

  test('is repeated after a request without a response', async () => {
    const server = startEntryServer(NETWORK_ERROR);
    await expect(enterDraw('user', draw.id, entry)).rejects.toThrow();
    server.setResponses({enterDraw: {drawId: draw.id}});

    await enterDraw('user', draw.id, entry);

    const [firstKey, secondKey] = listIdempotencyKeys(server);
    expect(firstKey).toEqual(expect.any(String));
    expect(secondKey).toBe(firstKey);
  });

  test('is replaced after a confirmed entry', async () => {
    const server = startEntryServer({drawId: draw.id});

    await enterDraw('user', draw.id, entry);
    await enterDraw('user', draw.id, entry);

    expect(new Set(listIdempotencyKeys(server)).size).toBe(2);
  });
});
