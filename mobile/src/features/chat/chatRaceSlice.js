import { createSlice } from '@reduxjs/toolkit';
import { userKnown } from '../../store/actions';

/** In each club, the race whose chat the user last chose or wrote in. */
export const chatRaceSlice = createSlice({
  name: 'chatRace',
  initialState: { ownerId: null, byClub: {} },
  reducers: {
    chatRaceChosen: (state, { payload: { clubId, raceId } }) => {
      state.byClub[clubId] = raceId;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(userKnown, (state, { payload: ownerId }) =>
      state.ownerId === ownerId ? state : { ownerId, byClub: {} },
    ),
});

export const { chatRaceChosen } = chatRaceSlice.actions;

export const selectChatRace = (state, clubId) => state.chatRace.byClub[clubId];
