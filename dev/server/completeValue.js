import {getSchema} from './openApi';

const ONE_DAY_MS = 24 * 60 * 60 * 1000;

let uuidCount = 0;

export function createUuid() {
  uuidCount += 1;
  return `00000000-0000-4000-8000-${String(uuidCount).padStart(12, '0')}`;
}

function createString({format, minLength = 0}, propertyName) {
  const tomorrow = new Date(Date.now() + ONE_DAY_MS).toISOString();
  switch (format) {
    case 'uuid':
      return createUuid();
    case 'date-time':
      return tomorrow.replace(/\.\d+Z$/, '+00:00');
    case 'date':
      return tomorrow.slice(0, 10);
    default:
      return propertyName.endsWith('Url')
        ? `https://example.test/${propertyName}`
        : propertyName.padEnd(minLength, 'x');
  }
}

function createScalar(schema, propertyName) {
  if (schema.enum || 'const' in schema) {
    return schema.enum?.[0] ?? schema.const;
  }
  switch (schema.type) {
    case 'string':
      return createString(schema, propertyName);
    case 'boolean':
      return false;
    case 'integer':
    case 'number':
      return Math.max(schema.minimum ?? 0, 0);
    default:
      return null;
  }
}

function completeUnion(variants, value, propertyName) {
  const isNullable = variants.some(variant => variant.type === 'null');
  return value === undefined && isNullable
    ? null
    : completeValue(variants[0], value, propertyName);
}

function completeObject({properties}, value = {}) {
  if (!properties) {
    return value;
  }
  return Object.fromEntries(
    Object.entries(properties).map(([name, schema]) => [
      name,
      completeValue(schema, value[name], name),
    ]),
  );
}

/**
 * Fills the properties that `value` omits with the plainest values that
 * `schema` allows (null, false, 0, []), and drops undeclared properties.
 */
export function completeValue(schema, value, propertyName = 'text') {
  if (value === null) {
    return null;
  }
  if (value === undefined && 'default' in schema) {
    return schema.default;
  }
  if (schema.$ref) {
    const schemaName = schema.$ref.split('/').pop();
    return completeValue(getSchema(schemaName), value, propertyName);
  }
  if (schema.anyOf) {
    return completeUnion(schema.anyOf, value, propertyName);
  }
  if (schema.type === 'object') {
    return completeObject(schema, value);
  }
  if (schema.type === 'array') {
    return (value ?? []).map(item => completeValue(schema.items ?? {}, item));
  }
  return value ?? createScalar(schema, propertyName);
}
