import { object, string } from 'yup';
import { LIMITS } from '../../domain/limits.js';
import { cleanInput, mobileNumber } from './rules';

export const numberSchema = (t, region) => object({ phoneE164: mobileNumber(t, region) });

const CODE = new RegExp(`(?:^|\\D)(\\d{${LIMITS.codeDigits}})(?!\\d)`);

/** Finds the code in "123 456", and in the whole text message. */
const readCode = (text) => cleanInput(text).replace(/[ -]/g, '').match(CODE)?.[1] ?? '';

export const codeSchema = (t) =>
  object({
    code: string()
      .transform(readCode)
      .required(t('invalid.code', { digits: LIMITS.codeDigits })),
  });
