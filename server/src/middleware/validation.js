import { ApiError } from '../errors/ApiError.js';

const MAX_REPORTED_ISSUES = 20;

function getFieldErrorCode(issue) {
  if (issue.params?.code) return issue.params.code;
  if (issue.input === undefined || issue.input === '') return 'required';
  if (issue.code === 'too_big' || issue.code === 'too_small') return issue.code;
  return 'invalid';
}

/** Returns the parsed value, or throws a 422 whose `fieldErrors` map each invalid field's path to a code. */
function parseRequestPart(partName, schema, value) {
  if (!schema) return undefined;

  const result = schema.safeParse(value, { reportInput: true });
  if (result.success) return result.data;

  const fieldErrors = {};
  const messages = [];
  for (const issue of result.error.issues.slice(0, MAX_REPORTED_ISSUES)) {
    const fieldPath = issue.path.join('.') || partName;
    fieldErrors[fieldPath] ??= getFieldErrorCode(issue);
    messages.push(`${fieldPath}: ${issue.message}`);
  }
  throw new ApiError('invalid_values', messages.join('; '), { fieldErrors });
}

export function parseRequestInput(route, request) {
  return {
    params: parseRequestPart('params', route.params, request.params),
    query: parseRequestPart('query', route.query, request.query),
    headers: parseRequestPart('headers', route.headers, request.headers),
    body: route.fileBody ? request.body : parseRequestPart('body', route.body, request.body ?? {}),
  };
}
