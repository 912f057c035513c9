import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Push, PushPermission } from '../../services/pushTypes';
import { signedOut } from '../auth/slice';

type Opened = Pick<Push, 'id' | 'targetRoute'>;

interface NotificationsState {
  permission: PushPermission;
  /** The user has said "Not now" on this device. */
  isOfferDeclined: boolean;
  /** A push that came while the app was in front. */
  arrived: Push | undefined;
  /** One that was tapped. It waits here until someone is signed in and its screen can open. */
  tapped: Opened | undefined;
}

const initialState: NotificationsState = {
  permission: 'unavailable',
  isOfferDeclined: false,
  arrived: undefined,
  tapped: undefined,
};

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    permissionFound(state, { payload }: PayloadAction<PushPermission>) {
      // Android tells of a final refusal only when it is asked, and calls it askable otherwise.
      if (payload !== 'askable' || state.permission !== 'blocked') state.permission = payload;
    },
    offerDeclined(state) {
      state.isOfferDeclined = true;
    },
    pushArrived(state, { payload }: PayloadAction<Push | undefined>) {
      state.arrived = payload;
    },
    notificationTapped(state, { payload: { id, targetRoute } }: PayloadAction<Opened>) {
      state.tapped = { id, targetRoute };
      state.arrived = undefined;
    },
    notificationOpened(state, { payload }: PayloadAction<Opened>) {
      if (state.tapped?.id === payload.id) state.tapped = undefined;
    },
  },
  extraReducers: builder =>
    builder.addCase(signedOut, state => {
      state.arrived = undefined;
    }),
});

export const {
  permissionFound,
  offerDeclined,
  pushArrived,
  notificationTapped,
  notificationOpened,
} = notificationsSlice.actions;

export const pushWanted = createAction('notifications/pushWanted');
