import axios, {AxiosError} from 'axios';

import {completeValue} from './completeValue';
import {
  assertValidBody,
  assertValidParameters,
  findOperation,
  getJsonSchema,
  hasOperation,
} from './openApi';

class ScriptedError {
  constructor(status, body) {
    this.status = status;
    this.body = body;
  }
}

/** A scripted response with an error `status` and {code, message, fieldErrors}. */
export function createErrorResponse(status, body = {}) {
  return new ScriptedError(status, {
    code: 'scripted_error',
    message: 'The request failed.',
    ...body,
  });
}

/** A scripted response for an unreachable server. */
export const NETWORK_ERROR = Symbol('network error');

/** A scripted response that never arrives. */
export const PENDING_RESPONSE = new Promise(() => {});

function parseQuery(queryString = '') {
  const query = {};
  for (const [name, value] of new URLSearchParams(queryString)) {
    query[name] = name in query ? [query[name], value].flat() : value;
  }
  return query;
}

function parseRequest(config) {
  const [path, queryString] = axios.getUri({...config, baseURL: ''}).split('?');
  const operation = findOperation(config.method, path);
  if (!operation) {
    throw new Error('no such route');
  }
  const request = {
    operationId: operation.operationId,
    params: {...operation.pathPattern.exec(path).groups},
    query: parseQuery(queryString),
    body:
      typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    headers: config.headers,
  };
  assertValidParameters(operation, 'path', request.params);
  assertValidParameters(operation, 'query', request.query);
  const bodySchema = getJsonSchema(operation.requestBody);
  if (bodySchema && (request.body || operation.requestBody.required)) {
    assertValidBody(bodySchema, request.body, 'request');
  }
  return {operation, request};
}

function buildResponse(operation, result) {
  const isError = result instanceof ScriptedError;
  const status = isError
    ? result.status
    : Number(Object.keys(operation.responses).find(code => code[0] === '2'));
  // A crash or a proxy can answer any route with a 5xx.
  if (!operation.responses[status] && status < 500) {
    throw new Error(`status ${status} is not declared`);
  }
  const schema = getJsonSchema(operation.responses[status]);
  const body = isError ? result.body : result;
  if (!schema) {
    return {status, data: body ?? ''};
  }
  const data = isError ? body : completeValue(schema, body);
  assertValidBody(schema, data, 'response');
  return {status, data};
}

/**
 * Creates an axios adapter that answers from scripted responses and checks
 * every exchange against server/openapi.json. A response is a partial body, an
 * error, a promise of either, or a function from the request to any of these.
 */
export function createInMemoryServer() {
  const scriptedResponses = {};
  const requests = [];
  const contractViolations = [];

  function setResponses(responsesByOperationId) {
    const unknownId = Object.keys(responsesByOperationId).find(
      operationId => !hasOperation(operationId),
    );
    if (unknownId) {
      throw new Error(`server/openapi.json has no operation ${unknownId}.`);
    }
    Object.assign(scriptedResponses, responsesByOperationId);
  }

  function getRequests(operationId) {
    return requests.filter(request => request.operationId === operationId);
  }

  async function createResponse(config) {
    const {operation, request} = parseRequest(config);
    requests.push(request);
    const scripted = scriptedResponses[operation.operationId];
    const result = await (typeof scripted === 'function'
      ? scripted(request)
      : scripted);
    return result === NETWORK_ERROR
      ? undefined
      : {...buildResponse(operation, result), headers: {}, config};
  }

  async function adapter(config) {
    // The app handles a rejection like any failure, so the test must see it too.
    const response = await createResponse(config).catch(error => {
      contractViolations.push(`${config.method} ${config.url}: ${error.message}`);
      throw error;
    });
    if (!response) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config, {});
    }
    if (!config.validateStatus(response.status)) {
      const message = `Request failed with status code ${response.status}`;
      const code = AxiosError.ERR_BAD_RESPONSE;
      throw new AxiosError(message, code, config, {}, response);
    }
    return response;
  }

  return {adapter, contractViolations, getRequests, setResponses};
}
