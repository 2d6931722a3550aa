import * as fc from 'fast-check';
import { anyValueArbitrary, buildTypedArbitrary, forgedCursorArbitrary, listFixedValues } from './values.js';

// A mutation is a function from a request, `{ params, query, headers, body }`, to a changed copy of it.

const REQUEST_PART_BY_LOCATION = { path: 'params', query: 'query', header: 'headers' };

function listNestedFields(schema, path) {
  const variants = schema.anyOf ?? schema.oneOf ?? schema.allOf ?? [];
  const children = Object.entries(schema.items ? { 0: schema.items } : (schema.properties ?? {}));
  return [
    ...variants.flatMap((variant) => listNestedFields(variant, path)),
    ...children.flatMap(([key, child]) => [
      { path: [...path, key], schema: child },
      ...listNestedFields(child, [...path, key]),
    ]),
  ];
}

/** The `{ path, schema }` of each parameter and each field of the body, optional ones included. */
export function listFields({ parameters = [], requestBody }) {
  const bodySchema = requestBody?.content['application/json']?.schema;
  return [
    ...parameters.map(({ name, schema, in: location }) => ({
      path: [REQUEST_PART_BY_LOCATION[location], name],
      schema,
    })),
    ...(bodySchema ? listNestedFields(bodySchema, ['body']) : []),
  ];
}

function replaceValue(container, [key, ...remainingPath], value) {
  if (key === undefined) return value;
  const nextValue = replaceValue(container?.[key], remainingPath, value);
  return key === '0' ? [nextValue] : { ...container, [key]: nextValue };
}

function buildValueArbitrary({ path, schema }, recordIds) {
  const typedArbitrary =
    path.at(-1) === 'cursor' ? forgedCursorArbitrary : buildTypedArbitrary(schema, recordIds);
  return fc.oneof({ arbitrary: typedArbitrary, weight: 3 }, anyValueArbitrary);
}

function buildMutation({ path }, value) {
  return (request) => replaceValue(request, path, value);
}

export function listFixedMutations(fields) {
  return fields.flatMap((field) => listFixedValues(field.schema).map((value) => buildMutation(field, value)));
}

/** Sets one of `fields`, or up to three, to an extreme or wrong value. */
export function buildFieldMutationArbitrary(fields, recordIds) {
  const arbitraries = fields.map((field) => ({
    arbitrary: buildValueArbitrary(field, recordIds).map((value) => buildMutation(field, value)),
    // Texts and dates have more ways to be wrong than ids and flags.
    weight: 1 + listFixedValues(field.schema).length,
  }));
  const singleMutationArbitrary = fc.oneof(...arbitraries);
  const combinedMutationArbitrary = fc
    .array(singleMutationArbitrary, { minLength: 2, maxLength: 3 })
    .map((mutations) => (request) => mutations.reduce((result, mutate) => mutate(result), request));
  return fc.oneof({ arbitrary: singleMutationArbitrary, weight: 2 }, combinedMutationArbitrary);
}
