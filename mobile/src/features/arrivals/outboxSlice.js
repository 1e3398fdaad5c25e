import { createSlice } from '@reduxjs/toolkit';
import { hasPhotoToSend, isPreview, isUnnamed, recordsToSend } from './engine/capture';

const initialState = {
  opened: false,
  captures: [],
  previewToReopen: null,
  upload: null,
  readProblem: null,
  signProblem: null,
  sendProblem: null,
};

/** A view of the engine's state for the screens. The captures themselves are safe on disk. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    outboxChanged: (state, { payload }) => {
      if (payload.captures && !state.opened) {
        state.opened = true;
        // Unnamed shots can wait: more birds may be landing.
        state.previewToReopen =
          payload.captures.findLast((it) => isPreview(it) && !isUnnamed(it)) ?? null;
      }
      Object.assign(state, payload);
    },
    previewReopened: (state) => {
      state.previewToReopen = null;
    },
    outboxClosed: () => initialState,
  },
});

export const { outboxChanged, previewReopened, outboxClosed } = outboxSlice.actions;

export const selectOutbox = (state) => state.outbox;

export const selectCaptures = (state) => state.outbox.captures;

export const selectIsSending = ({ outbox: { captures, sendProblem } }) =>
  !sendProblem &&
  captures.some(
    (capture) => capture.changeTo || recordsToSend(capture).length > 0 || hasPhotoToSend(capture),
  );

/** Birds, not records: a bird in two categories is one arrival to its owner. */
export const selectUnsentCount = (state) => selectCaptures(state).length;
