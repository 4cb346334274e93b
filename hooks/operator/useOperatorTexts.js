import { OPERATOR_TEXTS } from '../../locales/operator';
import { useTexts } from '../useTexts';

export const useOperatorTexts = () => useTexts(OPERATOR_TEXTS);
