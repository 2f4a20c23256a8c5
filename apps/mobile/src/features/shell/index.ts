export { ErrorBoundary, RootLayout } from './root-layout';
export { TabsLayout } from './tabs-layout';
export { WorkspaceLayout } from './workspace-layout';
