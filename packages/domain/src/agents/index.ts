export * from './agent.ts';
export * from './contract.ts';
export * from './subagent.ts';
