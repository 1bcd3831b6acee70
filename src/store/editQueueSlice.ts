import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { QueuedEdit } from '../db/editQueueStorage';

type EditQueueState = {
  /** Pending and refused edits of all projects, oldest first. */
  entries: QueuedEdit[];
  hasSendFailed: boolean;
};

const initialState: EditQueueState = { entries: [], hasSendFailed: false };

export const editQueueSlice = createSlice({
  name: 'editQueue',
  initialState,
  reducers: {
    setQueuedEdits(state, { payload }: PayloadAction<QueuedEdit[]>) {
      state.entries = payload;
    },
    setSendFailed(state, { payload }: PayloadAction<boolean>) {
      state.hasSendFailed = payload;
    },
  },
});

export const { setQueuedEdits, setSendFailed } = editQueueSlice.actions;
