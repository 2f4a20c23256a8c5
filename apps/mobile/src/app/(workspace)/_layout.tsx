export { WorkspaceLayout as default } from '@/features/shell';

/** A screen opened by its address still has the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)' };
