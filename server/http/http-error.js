/** Every error that the API gives: its status, and its message unless a route has a better one. */
export const HTTP_ERRORS = {
  invalid_input: [400, 'The request is not valid.'],
  unreadable_file: [400, 'The file could not be read.'],
  unauthorized: [401, 'The token is missing or has expired.'],
  code_incorrect: [401, 'Code incorrect'],
  session_expired: [401, 'This device is no longer signed in.'],
  bad_signature: [401, 'The signature is missing, wrong or too old.'],
  forbidden: [403, "Only the owner's devices may do this."],
  not_found: [404, 'There is nothing with this id or at this address.'],
  no_club: [404, 'The club has not been set up yet.'],
  phone_taken: [409, 'Another member of this club has this number.'],
  balance_changed: [409, 'The balance has changed since it was read.'],
  not_this_club: [409, 'This pairing code is for another club.'],
  date_order_needed: [409, 'The dates read both ways. Give dateOrder as mdy or dmy.'],
  club_full: [409, 'The club has as many members as it can hold.'],
  attempt_mismatch: [409, 'This attempt id was used with another number.'],
  attempt_withdrawn: [409, 'This attempt was withdrawn.'],
  not_needed: [409, 'This membership needs no renewal.'],
  needs_renewal: [409, 'This member has no visit left for that day.'],
  visits_spent: [409, 'Fewer visits are left than this sale added.'],
  id_reused: [409, 'This id was used for another change.'],
  request_ended: [409, 'This request has already been dealt with.'],
  requests_full: [
    409,
    'The club holds as many left numbers as it can. Staff must deal with some first.',
  ],
  amount_mismatch: [409, 'The amount or currency is not that of the renewal.'],
  precondition_failed: [412, 'The file has changed.'],
  too_large: [413, 'The request is too large.'],
  bad_range: [416, 'The file has no such range.'],
  rate_limited: [429, 'Too many requests. Try again in a minute.'],
  too_many_attempts: [429, 'Too many wrong codes. Ask for a new one.'],
  internal: [500, 'Something went wrong on the server.'],
  sms_failed: [502, 'The text message could not be sent. Try again.'],
  unavailable: [503, 'The database is not available. Try again shortly.'],
};

/**
 * An error reply, named by a key of HTTP_ERRORS. Thrown inside a transaction, it rolls that back.
 */
export class HttpError extends Error {
  constructor(name, message = HTTP_ERRORS[name][1], details = {}) {
    super(message);
    this.statusCode = HTTP_ERRORS[name][0];
    this.body = { error: name, message, ...details };
  }
}

/** `problems` maps each field to the end of a sentence about it, such as "is required". */
export function invalidInput(problems) {
  const sentences = Object.entries(problems).map(([field, text]) => [field, `${field} ${text}.`]);
  const message = sentences.map(([, sentence]) => sentence).join(' ');
  return new HttpError('invalid_input', message, { fields: Object.fromEntries(sentences) });
}

export function orNotFound(row) {
  if (!row) throw new HttpError('not_found');
  return row;
}
