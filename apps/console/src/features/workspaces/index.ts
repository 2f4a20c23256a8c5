export { NewWorkspaceForm, tellReturned, WorkspaceForm } from './workspace-forms';
