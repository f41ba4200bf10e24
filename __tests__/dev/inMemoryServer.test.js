import axios from 'axios';

import {
  createErrorResponse,
  createInMemoryServer,
} from '../../dev/server/createInMemoryServer';

function createClient(responses = {}) {
  const server = createInMemoryServer();
  server.setResponses(responses);
  return {server, client: axios.create({adapter: server.adapter})};
}

test('completes a partial response from the schema', async () => {
  const {client} = createClient({getCurrentUser: {displayName: 'Zoë'}});

  const {data} = await client.get('/me');

  expect(data).toMatchObject({displayName: 'Zoë', coinBalance: 0, bio: null});
});

test('rejects a scripted error as axios does', async () => {
  const {client} = createClient({
    getCurrentUser: createErrorResponse(401, {code: 'unauthorized'}),
  });

  await expect(client.get('/me')).rejects.toMatchObject({
    response: {status: 401, data: {code: 'unauthorized'}},
  });
});

test.each([
  ['an unknown route', {url: '/missing'}, {}, 'no such route'],
  ['an undeclared parameter', {url: '/me?page=2'}, {}, 'page is not declared'],
  ['an invalid parameter', {url: '/me/notifications?limit=0'}, {}, 'limit'],
  ['an invalid body', {method: 'patch', url: '/me', data: {bio: 1}}, {}, 'bio'],
  ['an invalid response', {url: '/me'}, {getCurrentUser: {role: 'x'}}, 'role'],
  [
    'an undeclared status',
    {url: '/me'},
    {getCurrentUser: createErrorResponse(418)},
    '418',
  ],
])('reports %s', async (_, request, responses, expectedText) => {
  const {client, server} = createClient(responses);

  await expect(client.request(request)).rejects.toThrow(expectedText);

  expect(server.contractViolations).toHaveLength(1);
});
