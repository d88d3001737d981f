import { createSlice } from '@reduxjs/toolkit';

export const placementDraftsSlice = createSlice({
  name: 'placementDrafts',
  initialState: {},
  reducers: {},
});
