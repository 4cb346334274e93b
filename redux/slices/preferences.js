import { createSlice } from '@reduxjs/toolkit';
import { LANGUAGES } from '../../locales/translators';

/** What the operator has chosen for this device alone. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { language: null },
  reducers: { languageChosen: (_preferences, { payload: language }) => ({ language }) },
});

export const { languageChosen } = preferencesSlice.actions;

export const storedPreferences = { language: (language) => LANGUAGES.includes(language) };
