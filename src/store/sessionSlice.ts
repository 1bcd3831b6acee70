import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { User } from '../domain/account/user';

type SessionState = {
  /** Undefined until known; null when the account has not registered yet. */
  user: User | null | undefined;
  isOnline: boolean;
};

const initialState: SessionState = { user: undefined, isOnline: true };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    setUser(state, { payload }: PayloadAction<User | null>) {
      state.user = payload;
    },
    setOnline(state, { payload }: PayloadAction<boolean>) {
      state.isOnline = payload;
    },
  },
});

export const { setUser, setOnline } = sessionSlice.actions;
