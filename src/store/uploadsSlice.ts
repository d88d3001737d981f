import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { PassNumber } from '../domain/scanSession';
import type { UploadPart } from '../domain/upload';
import { orderRemoved } from './actions';
import { passesDiscarded, scanDiscarded, scanStarted } from './scansSlice';

/** The parts of each order's submitted session, keyed by order id. */
type UploadsState = Record<string, Partial<Record<PassNumber, UploadPart>>>;

interface PartKey {
  orderId: string;
  passNumber: PassNumber;
}

export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState: {} as UploadsState,
  reducers: {
    partSaved(state, { payload }: PayloadAction<PartKey & { part: UploadPart }>) {
      const { orderId, passNumber, part } = payload;
      state[orderId] = { ...state[orderId], [passNumber]: part };
    },
    partDiscarded(state, { payload }: PayloadAction<PartKey>) {
      delete state[payload.orderId]?.[payload.passNumber];
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(
      isAnyOf(scanStarted, passesDiscarded, scanDiscarded, orderRemoved),
      (state, { payload }) => {
        delete state[payload.orderId];
      }
    ),
  selectors: {
    selectUploadPart: (
      state,
      orderId: string,
      passNumber: PassNumber
    ): UploadPart | undefined => state[orderId]?.[passNumber],
  },
});

export const { partSaved, partDiscarded } = uploadsSlice.actions;
export const { selectUploadPart } = uploadsSlice.selectors;
