export { TabScreen } from './tab-screen';
export { WorkspaceScreen } from './workspace-screen';
