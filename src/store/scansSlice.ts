import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  getMissingPassNumber,
  hasRecordedPasses,
  type PassNumber,
  type RecordedPass,
  type ScanSession,
} from '../domain/scanSession';

/** At most one session per order, keyed by order id. */
type ScansState = Record<string, ScanSession>;

type OrderAction<Fields = object> = PayloadAction<{ orderId: string } & Fields>;

export const scansSlice = createSlice({
  name: 'scans',
  initialState: {} as ScansState,
  reducers: {
    scanStarted(state, { payload: session }: PayloadAction<ScanSession>) {
      state[session.orderId] = session;
    },
    passRecorded(
      state,
      { payload }: OrderAction<{ passNumber: PassNumber; pass: RecordedPass }>
    ) {
      const session = state[payload.orderId];
      if (session) {
        session.passes[payload.passNumber] = payload.pass;
      }
    },
    passesDiscarded(
      state,
      { payload }: OrderAction<{ passNumbers: readonly PassNumber[] }>
    ) {
      const session = state[payload.orderId];
      if (session) {
        payload.passNumbers.forEach((passNumber) => (session.passes[passNumber] = null));
        session.retakeCount += 1;
        session.isSubmitted = false;
      }
    },
    scanSubmitted(state, { payload }: OrderAction) {
      const session = state[payload.orderId];
      if (session && getMissingPassNumber(session) === null) {
        session.isSubmitted = true;
      }
    },
    scanDiscarded(state, { payload }: OrderAction) {
      delete state[payload.orderId];
    },
  },
  selectors: {
    selectScanSession: (state, orderId: string): ScanSession | undefined =>
      state[orderId],
    selectHasRecordings: (state) => Object.values(state).some(hasRecordedPasses),
  },
});

export const {
  scanStarted,
  passRecorded,
  passesDiscarded,
  scanSubmitted,
  scanDiscarded,
} = scansSlice.actions;
export const { selectScanSession, selectHasRecordings } = scansSlice.selectors;
