import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PartyMember } from '@/domain/party';

/** Never sent to the server, and independent of the account. */
interface PartyState {
  members: PartyMember[];
}

const initialState: PartyState = { members: [] };

export const partySlice = createSlice({
  name: 'party',
  initialState,
  reducers: {
    /** Replaces the member with the same id, or appends a new one. */
    memberSaved(state, { payload: member }: PayloadAction<PartyMember>) {
      const index = state.members.findIndex(({ id }) => id === member.id);
      if (index === -1) state.members.push(member);
      else state.members[index] = member;
    },
    memberRemoved(state, action: PayloadAction<string>) {
      state.members = state.members.filter(({ id }) => id !== action.payload);
    },
  },
  selectors: {
    selectParty: (state) => state.members,
  },
});

export const { memberRemoved, memberSaved } = partySlice.actions;
export const { selectParty } = partySlice.selectors;
