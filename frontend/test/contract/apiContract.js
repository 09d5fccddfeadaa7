import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';

const DOCUMENT_PATH = join(__dirname, '../../../backend/openapi.json');
const DOCUMENT_ID = 'openapi';
const JSON_TYPE = 'application/json';
const MULTIPART_TYPE = 'multipart/form-data';

// The server ignores an unknown field, so a misspelt optional field would be lost without an error.
function forbidUnknownFields(key, value) {
  if (key === '$ref') {
    return `${DOCUMENT_ID}${value}`;
  }
  const isObjectSchema = value?.type === 'object' && value.properties;
  return isObjectSchema ? { additionalProperties: false, ...value } : value;
}

const { paths, webhooks, components } = JSON.parse(
  readFileSync(DOCUMENT_PATH, 'utf8'),
  forbidUnknownFields,
);
const socketOperation = webhooks['socket-message'].post;

const ajv = new Ajv({
  allErrors: true,
  // OpenAPI adds keywords to JSON Schema, such as `discriminator`.
  strict: false,
  // Every test file compiles the schemas that it uses; these options shorten that.
  validateSchema: false,
  inlineRefs: false,
  code: { optimize: false },
  // Tests use readable IDs, such as 'ride-1'.
  formats: { uuid: true, binary: true },
});
addFormats(ajv, ['date', 'date-time']);
ajv.addSchema({ components }, DOCUMENT_ID);

// A path without parameters comes first, so that /rides/current does not match /rides/{ride_id}.
const OPERATIONS = Object.entries(paths)
  .toSorted(([pathA], [pathB]) => pathA.includes('{') - pathB.includes('{'))
  .flatMap(([path, operationsByMethod]) =>
    Object.entries(operationsByMethod).map(([method, operation]) => ({
      ...operation,
      pattern: new RegExp(`^${method.toUpperCase()} ${path.replace(/{(\w+)}/g, '(?<$1>[^/?]+)')}$`),
      pathSchema: buildParameterSchema(operation, 'path'),
      querySchema: buildParameterSchema(operation, 'query'),
    })),
  );

function buildParameterSchema(operation, location) {
  const parameters = (operation.parameters ?? []).filter((parameter) => parameter.in === location);
  return {
    type: 'object',
    properties: Object.fromEntries(parameters.map(({ name, schema }) => [name, schema])),
    required: parameters.filter(({ required }) => required).map(({ name }) => name),
    additionalProperties: false,
  };
}

function findOperation(route) {
  return OPERATIONS.find(({ pattern }) => pattern.test(route));
}

function describeError({ instancePath, keyword, message, params }) {
  const problem =
    keyword === 'additionalProperties'
      ? `has the unknown property '${params.additionalProperty}'`
      : message;
  return `${instancePath} ${problem}`;
}

// The round trip through JSON drops undefined fields and converts dates, as the network does.
function validateValue(label, schema, value) {
  const validate = ajv.compile(schema);
  validate(JSON.parse(JSON.stringify(value ?? null)));
  return (validate.errors ?? []).map((error) => `${label}${describeError(error)}`);
}

function validateEmptyBody(label, body) {
  return body === undefined || body === null ? [] : [`${label} must be empty`];
}

function validateRequestBody(label, { requestBody }, { body, isMultipart }) {
  if (!requestBody) {
    return validateEmptyBody(label, body);
  }
  if (body === undefined && !requestBody.required) {
    return [];
  }
  const mediaType = isMultipart ? MULTIPART_TYPE : JSON_TYPE;
  const content = requestBody.content[mediaType];
  return content ? validateValue(label, content.schema, body) : [`${label} cannot be ${mediaType}`];
}

/**
 * Returns one message for each difference between a request and backend/openapi.json.
 *
 * @param {{route: string, params?: object, body?: unknown, isMultipart?: boolean}} request
 *   `route` is the method and path, such as `POST /rides/ride-1/cancel`.
 */
export function findRequestViolations({ route, params = {}, ...payload }) {
  const operation = findOperation(route);
  if (!operation) {
    return [`${route} is not a route`];
  }
  // axios omits a query parameter whose value is null.
  const query = Object.fromEntries(Object.entries(params).filter(([, value]) => value !== null));
  const pathParameters = operation.pattern.exec(route).groups ?? {};
  return [
    ...validateValue(`${route} path`, operation.pathSchema, pathParameters),
    ...validateValue(`${route} query`, operation.querySchema, query),
    ...validateRequestBody(`${route} body`, operation, payload),
  ];
}

/** Returns the violations of `body` as the successful reply to `route`. */
export function findReplyViolations(route, body) {
  const operation = findOperation(route);
  if (!operation) {
    return [`${route} is not a route`];
  }
  const schema = operation.responses[200]?.content[JSON_TYPE].schema;
  const label = `${route} reply`;
  return schema ? validateValue(label, schema, body) : validateEmptyBody(label, body);
}

// Validating against the whole union would also report the errors of every other `type`.
function validateSocketPayload(label, alternatives, payload) {
  const schema = alternatives
    .map(({ $ref }) => components.schemas[$ref.split('/').at(-1)])
    .find(({ properties }) => properties.type.const === payload.type);
  return schema
    ? validateValue(`${label} ${payload.type}`, schema, payload)
    : [`${label} has the unknown type '${payload.type}'`];
}

/** Returns the violations of a message that the app sends over the socket. */
export function findSocketMessageViolations(message) {
  const { oneOf } = socketOperation.requestBody.content[JSON_TYPE].schema;
  return validateSocketPayload('Socket message', oneOf, message);
}

/** Returns the violations of an event that the server sends over the socket. */
export function findSocketEventViolations(event) {
  const { anyOf } = socketOperation.responses[200].content[JSON_TYPE].schema;
  return validateSocketPayload('Socket event', anyOf, event);
}
