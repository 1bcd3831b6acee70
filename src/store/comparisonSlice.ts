import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const initialState: { packageIds: string[] } = { packageIds: [] };

export const comparisonSlice = createSlice({
  name: 'comparison',
  initialState,
  reducers: {
    setComparedIds(state, { payload }: PayloadAction<string[]>) {
      state.packageIds = payload;
    },
  },
});

export const { setComparedIds } = comparisonSlice.actions;
