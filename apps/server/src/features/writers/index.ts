export type { Assignment, Brief, DraftWriter, Prospect } from './draft-writer.ts';
export { localWriter } from './local-writer.ts';
export { createModelWriter } from './model-writer.ts';
export { SAMPLE_COMPANIES } from './sample-companies.ts';
