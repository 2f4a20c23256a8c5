export { AgentScreen } from './agent-screen';
export { AgentWork } from './agent-work';
export { AgentsScreen } from './agents-screen';
export { ConversationScreen } from './conversation-screen';
