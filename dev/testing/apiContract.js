import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';
import openapi from '../../server/openapi.json';

const JSON_TYPE = 'application/json';

const ajv = addFormats(
  new Ajv({strict: false, allErrors: true, logger: false}),
);
ajv.addSchema({components: openapi.components}, 'openapi');

const validatorsBySchema = new Map();

/** @param {string} route Such as `GET /jobs/{id}`. */
export const findOperation = route => {
  const [method, path] = route.split(' ');
  return openapi.paths[path]?.[method.toLowerCase()];
};

const listSchemaViolations = (schema, value, valueName) => {
  const schemaText = JSON.stringify(schema).replaceAll('"#/', '"openapi#/');
  if (!validatorsBySchema.has(schemaText)) {
    validatorsBySchema.set(schemaText, ajv.compile(JSON.parse(schemaText)));
  }
  const validate = validatorsBySchema.get(schemaText);
  return validate(value)
    ? []
    : [ajv.errorsText(validate.errors, {dataVar: valueName})];
};

const listRequestViolations = (operation, {route, query, body}) => {
  const parameterNames = (operation.parameters ?? []).map(({name}) => name);
  const violations = Object.keys(query)
    .filter(name => !parameterNames.includes(name))
    .map(name => `query parameter ${name} is not documented`);
  if (route === 'POST /media') {
    const schema = {$ref: '#/components/schemas/MediaMetadata'};
    const metadata = JSON.parse(body.fields.metadata);
    return listSchemaViolations(schema, metadata, 'metadata');
  }
  const schema = operation.requestBody?.content[JSON_TYPE]?.schema;
  return schema
    ? [...violations, ...listSchemaViolations(schema, body, 'request')]
    : violations;
};

const listResponseViolations = (operation, result) => {
  const [, response] = Object.entries(operation.responses).find(([status]) =>
    status.startsWith('2'),
  );
  const schema = response.content?.[JSON_TYPE]?.schema;
  // Text and bytes are files, or a test's stand-in for a captive portal.
  if (typeof result === 'string' || ArrayBuffer.isView(result)) {
    return [];
  }
  if (!schema) {
    return result === undefined ? [] : ['the response must have no body'];
  }
  const json = JSON.parse(JSON.stringify(result ?? null));
  return listSchemaViolations(schema, json, 'response');
};

/**
 * Compares a successful exchange of the fake server with `server/openapi.json`.
 *
 * @param {{route: string, query: object, body: unknown, result: unknown}} exchange
 * @returns {string[]}
 */
export const listContractViolations = exchange => {
  const operation = findOperation(exchange.route);
  const violations = operation
    ? [
        ...listRequestViolations(operation, exchange),
        ...listResponseViolations(operation, exchange.result),
      ]
    : [];
  return violations.map(violation => `${exchange.route}: ${violation}`);
};
