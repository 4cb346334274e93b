import { isOutage } from '../db/failures.js';
import { invalidInput, Refusal } from './refusal.js';

function fromValidation({ validation, validationContext }) {
  const problems = {};
  for (const { instancePath, params, parentSchema } of validation) {
    const field = [...instancePath.split('/').slice(1), params.missingProperty].filter(Boolean);
    problems[field.join('.') || validationContext] ??= params.missingProperty
      ? 'is required'
      : `must be ${parentSchema.description ?? 'a JSON object'}`;
  }
  // An id that nothing could have is an unknown id.
  if (validationContext === 'params' && !problems.attemptId) return new Refusal('not_found');
  return invalidInput(problems);
}

function asRefusal(error) {
  if (error instanceof Refusal) return error;
  if (error.validation) return fromValidation(error);
  if (error.statusCode === 413) return new Refusal('too_large');
  if (error.code === 'FST_ERR_BAD_URL') return invalidInput({ url: 'must be correctly encoded' });
  if ([403, 404, 414].includes(error.statusCode)) return new Refusal('not_found');
  if (error.statusCode < 500) return invalidInput({ body: 'must be JSON, as application/json' });
  return new Refusal(isOutage(error) ? 'unavailable' : 'internal');
}

/** The refusal for any error, logged if the fault is on this side. */
export function refusalFor(error, request) {
  const refusal = asRefusal(error);
  if (refusal !== error && refusal.statusCode >= 500) {
    request.log.error({ err: error, req: request }, refusal.message);
  }
  return refusal;
}

export function sendError(error, request, reply) {
  const { statusCode, body } = refusalFor(error, request);
  reply.code(statusCode).header('cache-control', 'no-store').send(body);
}
