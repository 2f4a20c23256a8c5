export { confirmDelivery, referencesAfter } from './record-delivery.ts';
