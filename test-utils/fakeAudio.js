// Stands in for expo-audio. A sound's file is its name.
const play = jest.fn();

export const setAudioModeAsync = jest.fn(async () => {});

export const createAudioPlayer = jest.fn((name) => ({
  seekTo: jest.fn(async () => {}),
  play: () => play(name),
}));

export const soundsPlayed = () => play.mock.calls.flat();
