export { findActivity, listActivity, recordActivity } from './store.ts';
