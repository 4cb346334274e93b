import { isOutage } from '../db/failures.js';
import { HttpError, invalidInput } from './http-error.js';

function fromValidation({ validation, validationContext }) {
  const problems = {};
  for (const { instancePath, params, parentSchema } of validation) {
    // A bad item of a list is reported as the list.
    const field = [
      ...instancePath
        .replace(/\/\d+$/, '')
        .split('/')
        .slice(1),
      params.missingProperty,
    ].filter(Boolean);
    problems[field.join('.') || validationContext] ??= params.missingProperty
      ? 'is required'
      : `must be ${parentSchema.description ?? 'a JSON object'}`;
  }
  // A malformed id in the path gets the same 404 as an id that does not exist.
  if (validationContext === 'params' && !problems.attemptId) return new HttpError('not_found');
  return invalidInput(problems);
}

function asHttpError(error, request) {
  if (error instanceof HttpError) return error;
  if (error.validation) return fromValidation(error);
  if (error.statusCode === 413) {
    const most = request.routeOptions.bodyLimit / 1024;
    return new HttpError(
      'too_large',
      `The body is over this route's limit of ${most} KB. Send a smaller one, or split it.`,
    );
  }
  if (error.statusCode === 412) return new HttpError('precondition_failed');
  if (error.statusCode === 416) return new HttpError('bad_range');
  if (error.code === 'FST_ERR_BAD_URL') return invalidInput({ url: 'must be correctly encoded' });
  if ([403, 404, 414].includes(error.statusCode)) return new HttpError('not_found');
  if (error.statusCode < 500) return invalidInput({ body: 'must be JSON, as application/json' });
  return new HttpError(isOutage(error) ? 'unavailable' : 'internal');
}

/** Turns any error into the HttpError to send, and logs it if the fault is the server's. */
export function httpErrorFor(error, request) {
  const httpError = asHttpError(error, request);
  if (httpError !== error && httpError.statusCode >= 500) {
    request.log.error({ err: error, req: request }, httpError.message);
  }
  return httpError;
}

export function sendError(error, request, reply) {
  const { statusCode, body } = httpErrorFor(error, request);
  reply
    .code(statusCode)
    .headers(error.headers ?? {})
    .header('cache-control', 'no-store')
    .send(body);
}
