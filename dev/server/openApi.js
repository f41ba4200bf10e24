import Ajv2020 from 'ajv/dist/2020';
import addFormats from 'ajv-formats';

import openApiDocument from '../../server/openapi.json';

const {components, paths} = openApiDocument;

const bodyValidator = addFormats(new Ajv2020({strict: false}));
const parameterValidator = addFormats(
  new Ajv2020({strict: false, coerceTypes: 'array'}),
);

const operations = Object.entries(paths).flatMap(([template, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({
    parameters: [],
    ...operation,
    method,
    pathPattern: new RegExp(`^${template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`),
  })),
);

export function hasOperation(operationId) {
  return operations.some(operation => operation.operationId === operationId);
}

/** Returns the first match in declaration order, as the server's router does. */
export function findOperation(method, path) {
  return operations.find(
    operation =>
      operation.method === method && operation.pathPattern.test(path),
  );
}

export function getSchema(name) {
  if (!components.schemas[name]) {
    throw new Error(`server/openapi.json has no schema named ${name}.`);
  }
  return components.schemas[name];
}

export function getJsonSchema(requestBodyOrResponse) {
  return requestBodyOrResponse?.content?.['application/json']?.schema;
}

const compiledSchemas = new WeakMap();

function assertValid(validator, schema, value, label) {
  if (!compiledSchemas.has(schema)) {
    compiledSchemas.set(schema, validator.compile({...schema, components}));
  }
  const validate = compiledSchemas.get(schema);
  if (!validate(value)) {
    throw new Error(validator.errorsText(validate.errors, {dataVar: label}));
  }
}

export function assertValidBody(schema, body, label) {
  assertValid(bodyValidator, schema, body, label);
}

/** Checks the `path` or `query` parameters of a request against `operation`. */
export function assertValidParameters(operation, location, values) {
  const parameters = operation.parameters.filter(
    parameter => parameter.in === location,
  );
  const undeclaredName = Object.keys(values).find(
    name => !parameters.some(parameter => parameter.name === name),
  );
  if (undeclaredName) {
    throw new Error(`${location} parameter ${undeclaredName} is not declared`);
  }
  for (const {name, required, schema} of parameters) {
    if (name in values) {
      assertValid(parameterValidator, schema, values[name], name);
    } else if (required) {
      throw new Error(`${location} parameter ${name} is required`);
    }
  }
}
