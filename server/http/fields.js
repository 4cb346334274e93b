// JSON Schemas for what the routes take. A description completes "field must be …", and so serves
// both the error message and the OpenAPI file.
import { isTimeZone } from '../../domain/calendar.js';
import { LIMITS } from '../../domain/limits.js';
import { isCurrency } from '../../domain/money.js';
import { cleanName } from '../../domain/names.js';
import { isRegion, readPhone } from '../../domain/phone.js';
import { isCalendarDate } from '../../domain/typedDate.js';
import { LANGUAGES } from '../../locales/translators.js';
import { invalidInput } from './http-error.js';

// PostgreSQL cannot store NUL, and neither engine stores half a surrogate pair unchanged.
export const isPlainText = (text) => text.isWellFormed() && !/(?!\s)\p{Cc}/u.test(text);

const fitsName = (text) => isPlainText(text) && [...cleanName(text)].length <= LIMITS.nameLength;

export const VALIDATION = {
  customOptions: {
    // Coercion would turn null, false or "" into a balance of 0.
    coerceTypes: false,
    allowUnionTypes: true,
    allErrors: true,
    verbose: true,
  },
  onCreate: (ajv) =>
    ajv
      .addFormat('plain-text', isPlainText)
      .addFormat('name', (text) => fitsName(text) && cleanName(text) !== '')
      .addFormat('optional-name', fitsName)
      .addFormat('date', isCalendarDate)
      .addFormat('time-zone', isTimeZone)
      .addFormat('currency', isCurrency)
      .addFormat('region', isRegion),
};

/** Fields that a schema does not list are dropped from requests and from replies. */
export const object = (properties, required = []) => ({
  type: 'object',
  additionalProperties: false,
  properties,
  required,
});

export const orNull = (schema) => ({
  ...schema,
  type: [schema.type, 'null'],
  ...(schema.enum && { enum: [...schema.enum, null] }),
  ...(schema.description && { description: `${schema.description}, or null` }),
});

export const formatted = (format, description) => ({ type: 'string', format, description });

export const wholeNumber = ({ min, max }) => ({
  type: 'integer',
  minimum: min,
  maximum: max,
  description: `a whole number from ${min} to ${max}`,
});

export const digits = (count) => ({
  type: 'string',
  pattern: `^[0-9]{${count}}$`,
  description: `${count} digits, as text`,
});

export const plainText = (maxLength) => ({
  ...formatted('plain-text', `text of up to ${maxLength} characters`),
  maxLength,
});

export const nameField = formatted('name', `a name of 1 to ${LIMITS.nameLength} characters`);
export const dateField = formatted('date', 'a real date, as YYYY-MM-DD');
export const idField = { ...plainText(200), minLength: 1, description: 'an id' };
export const byId = object({ id: idField }, ['id']);

export const choiceField = (values) => ({
  type: 'string',
  enum: values,
  description: `one of ${values.join(', ')}`,
});

export const languageField = orNull(choiceField(LANGUAGES));

export const booleanField = { type: 'boolean', description: 'true or false' };

/** A yes or no in a query string, where every value is text. */
export const flagField = choiceField(['true', 'false']);

export const atField = formatted('date-time', 'an ISO 8601 time, such as 2027-01-06T15:04:05Z');

/** A request's `at` in milliseconds, or undefined if it has none. A leap second is refused. */
export function timeFrom({ at }) {
  const time = at && Date.parse(at);
  if (Number.isNaN(time)) throw invalidInput({ at: `must be ${atField.description}` });
  return time;
}

export const uuidField = {
  type: 'string',
  pattern: '^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$',
  description: 'a UUID',
};

export const phoneField = {
  ...plainText(LIMITS.phoneTextLength),
  description: 'a full mobile number',
};

/** The stored form of a request's `phoneE164`. */
export function storedPhone(text, region) {
  const phoneE164 = readPhone(text, region);
  if (!phoneE164) throw invalidInput({ phoneE164: `must be ${phoneField.description}` });
  return phoneE164;
}
