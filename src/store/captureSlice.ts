import { createSlice } from '@reduxjs/toolkit';

export const captureSlice = createSlice({
  name: 'capture',
  initialState: { isSpeechMuted: false },
  reducers: {
    speechMuteToggled(state) {
      state.isSpeechMuted = !state.isSpeechMuted;
    },
  },
});

export const { speechMuteToggled } = captureSlice.actions;
