import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Position } from '../../../contract/places.rules';
import type { Located } from '../../services/locationTypes';

interface LocationState {
  status: 'unknown' | 'askable' | 'locating' | 'found' | Extract<Located, string>;
  /** The last one found. It stays through a failed fix, and goes with the permission. */
  position: Position | undefined;
}

const initialState: LocationState = { status: 'unknown', position: undefined };

export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    locationChanged(state, { payload }: PayloadAction<Located | 'askable' | 'locating'>) {
      if (typeof payload !== 'string') {
        state.status = 'found';
        // Field by field, so that the same place stays the same object.
        state.position = Object.assign(state.position ?? {}, payload);
        return;
      }
      // The system calls it askable again after a refusal, which still stands.
      if (payload === 'askable' && isDenied(state)) return;
      state.status = payload;
      if (payload !== 'locating' && payload !== 'noFix') state.position = undefined;
    },
  },
});

export const isDenied = ({ status }: LocationState) => status === 'refused' || status === 'blocked';

export const { locationChanged } = locationSlice.actions;

/** The user has tapped to use their location. Nothing else makes the system ask. */
export const locationWanted = createAction('location/wanted');
