import { createSlice } from '@reduxjs/toolkit';
import { clubReceived, selectClub } from './club';

/** The club's logo. It is stored apart from the club, so that a change of settings does not write it again. */
export const logoSlice = createSlice({
  name: 'logo',
  initialState: { image: null },
  reducers: { logoReceived: (_logo, { payload: image }) => ({ image }) },
  extraReducers: (builder) =>
    builder.addCase(clubReceived, (logo, { payload: club }) => {
      if (!club?.logoTag) logo.image = null;
    }),
});

export const { logoReceived } = logoSlice.actions;

/** `{ type, width, height, base64 }`, or null if the club has no logo or this device has an older one. */
export function selectLogo(state) {
  const { image } = state.logo;
  return image?.logoTag === selectClub(state)?.logoTag ? image : null;
}

export const storedLogo = {
  image: (image) =>
    [image?.logoTag, image?.type, image?.base64].every((text) => typeof text === 'string') &&
    [image.width, image.height].every((side) => Number.isInteger(side) && side > 0),
};
