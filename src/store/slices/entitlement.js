import { createSlice } from '@reduxjs/toolkit';

/** Whether the upgrade is owned, as the app store last said. */
export const entitlement = createSlice({
  name: 'entitlement',
  initialState: { unlimited: false, verifiedAt: null },
  reducers: {
    entitlementVerified: (state, { payload: { unlimited, at } }) => ({
      unlimited,
      verifiedAt: at,
    }),
  },
});

export const { entitlementVerified } = entitlement.actions;

export const selectIsUnlimited = state => state.entitlement.unlimited;
