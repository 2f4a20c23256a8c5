export { confirmDelivery, recordDelivery, referencesAfter } from './record-delivery.ts';
