export { addToDoNotContact, blockReasonOf, entriesCovering } from './store.ts';
