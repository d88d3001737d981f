import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Not persisted: the keychain is the record of which order is unlocked. */
interface AuthState {
  orderId: string | null;
  /** True after the server refused the stored token. */
  isTokenRevoked: boolean;
}

const initialState: AuthState = { orderId: null, isTokenRevoked: false };

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    signedIn: (_state, { payload }: PayloadAction<{ orderId: string }>) => ({
      orderId: payload.orderId,
      isTokenRevoked: false,
    }),
    signedOut: (_state, { payload }: PayloadAction<{ isTokenRevoked: boolean }>) => ({
      orderId: null,
      isTokenRevoked: payload.isTokenRevoked,
    }),
  },
});

export const { signedIn, signedOut } = authSlice.actions;
