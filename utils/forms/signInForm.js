import { object, string } from 'yup';
import { LIMITS } from '../../domain/limits.js';
import { cleanInput } from '../../domain/names.js';
import { PAIRING_LENGTH, readPairingCode, readPairingUrl } from '../../domain/pairing.js';
import { readServerUrl } from '../../domain/serverUrl.js';
import { mobileNumber } from './rules';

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

/** It takes the whole link too, for whoever has pasted that. */
export const pairingSchema = (t) =>
  object({
    code: string()
      .transform((text) => readPairingUrl(text)?.code ?? readPairingCode(text) ?? '')
      .required(t('invalid.pairingCode', { length: PAIRING_LENGTH })),
  });

export const serverSchema = (t) =>
  object({
    address: string().test((text, { createError }) => {
      const { problem } = readServerUrl(text ?? '');
      return !problem || createError({ message: t(`invalid.server.${problem}`) });
    }),
  });
