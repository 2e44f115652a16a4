import { createAction } from '@reduxjs/toolkit';

/** Puts every slice that holds the owner's data back to its first state. */
export const localDataCleared = createAction('localDataCleared');
