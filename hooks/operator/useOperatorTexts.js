import { operatorTexts } from '../../locales/operator';
import { useTexts } from '../useTexts';

export const useOperatorTexts = () => useTexts(operatorTexts);
