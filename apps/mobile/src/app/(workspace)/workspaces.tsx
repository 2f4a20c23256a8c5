export { WorkspaceScreen as default } from '@/features/workspaces';
