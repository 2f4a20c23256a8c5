export { createSampleWorkspace } from './create-sample.ts';
