import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RestPose } from '../domain/placement/pose';
import { orderRemoved } from './actions';

/** An unconfirmed pose. It applies only to the mesh that it was made on. */
export interface PlacementDraft {
  meshId: string;
  pose: RestPose;
}

interface PlacementDraftsState {
  byOrderId: Record<string, PlacementDraft>;
}

const initialState: PlacementDraftsState = { byOrderId: {} };

function removeDraft(
  state: PlacementDraftsState,
  { payload }: PayloadAction<{ orderId: string }>
): void {
  delete state.byOrderId[payload.orderId];
}

export const placementDraftsSlice = createSlice({
  name: 'placementDrafts',
  initialState,
  reducers: {
    draftChanged(
      state,
      { payload }: PayloadAction<{ orderId: string; draft: PlacementDraft }>
    ) {
      state.byOrderId[payload.orderId] = payload.draft;
    },
    draftConfirmed: removeDraft,
  },
  extraReducers: (builder) => builder.addCase(orderRemoved, removeDraft),
  selectors: {
    selectPlacementDraft: (state, orderId: string): PlacementDraft | undefined =>
      state.byOrderId[orderId],
  },
});

export const { draftChanged, draftConfirmed } = placementDraftsSlice.actions;
export const { selectPlacementDraft } = placementDraftsSlice.selectors;
