import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Paper } from '../domain/paper';
import { orderRemoved } from './actions';

interface PreparationState {
  isBoardPreparedByOrderId: Record<string, boolean>;
  /** Null until the user overrides the region's default. */
  chosenPaper: Paper | null;
}

const initialState: PreparationState = {
  isBoardPreparedByOrderId: {},
  chosenPaper: null,
};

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
    paperChosen(state, { payload }: PayloadAction<Paper>) {
      state.chosenPaper = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(orderRemoved, (state, { payload }) => {
      delete state.isBoardPreparedByOrderId[payload.orderId];
    }),
  selectors: {
    selectIsBoardPrepared: (state, orderId: string) =>
      state.isBoardPreparedByOrderId[orderId] ?? false,
    selectChosenPaper: (state) => state.chosenPaper,
  },
});

export const { boardPreparedChanged, paperChosen } = preparationSlice.actions;
export const { selectIsBoardPrepared, selectChosenPaper } = preparationSlice.selectors;
