import { DAY, MINUTE } from './constants';

/** The periods that a chart can show. A reply serves for `freshFor`. */
export const PERIODS = {
  day: {
    label: '24 h',
    name: 'the last 24 hours',
    span: DAY,
    freshFor: 15 * MINUTE,
  },
  week: {
    label: '7 d',
    name: 'the last 7 days',
    span: 7 * DAY,
    freshFor: 30 * MINUTE,
  },
  month: {
    label: '30 d',
    name: 'the last 30 days',
    span: 30 * DAY,
    freshFor: 30 * MINUTE,
  },
};
