import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { orderRemoved } from './actions';

interface PreparationState {
  isBoardPreparedByOrderId: Record<string, boolean>;
}

const initialState: PreparationState = { isBoardPreparedByOrderId: {} };

export const preparationSlice = createSlice({
  name: 'preparation',
  initialState,
  reducers: {
    boardPreparedChanged(
      state,
      { payload }: PayloadAction<{ orderId: string; isPrepared: boolean }>
    ) {
      state.isBoardPreparedByOrderId[payload.orderId] = payload.isPrepared;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(orderRemoved, (state, { payload }) => {
      delete state.isBoardPreparedByOrderId[payload.orderId];
    }),
  selectors: {
    selectIsBoardPrepared: (state, orderId: string) =>
      state.isBoardPreparedByOrderId[orderId] ?? false,
  },
});

export const { boardPreparedChanged } = preparationSlice.actions;
export const { selectIsBoardPrepared } = preparationSlice.selectors;
