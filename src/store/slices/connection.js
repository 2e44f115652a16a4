import { createSlice } from '@reduxjs/toolkit';

/** The signed-in account and its installations. The token is in the keystore. */
export const connection = createSlice({
  name: 'connection',
  initialState: {
    email: null,
    userId: null,
    verifiedAt: null,
    /** 'unknown' | 'ok' | 'rejected' */
    status: 'unknown',
    installations: [],
    activeId: null,
  },
  reducers: {
    signedIn(state, { payload: { email, userId, installations, at } }) {
      const active =
        installations.length === 1
          ? installations[0]
          : installations.find(({ id }) => id === state.activeId);
      return {
        email,
        userId,
        verifiedAt: at,
        status: 'ok',
        installations,
        activeId: active?.id ?? null,
      };
    },
    installationsListed(state, { payload: installations }) {
      state.installations = installations;
      if (!installations.some(({ id }) => id === state.activeId)) {
        state.activeId = null;
      }
    },
    installationChosen(state, { payload: id }) {
      state.activeId = id;
    },
    tokenRejected(state) {
      state.status = 'rejected';
    },
  },
});

export const {
  signedIn,
  installationsListed,
  installationChosen,
  tokenRejected,
} = connection.actions;

export const selectInstallationId = state => state.connection.activeId;

export const selectInstallation = ({ connection: account }) =>
  account.installations.find(({ id }) => id === account.activeId);

export const selectIsRejected = state => state.connection.status === 'rejected';
