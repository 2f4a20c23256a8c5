export * from './contract.ts';
export * from './mailbox.ts';
export * from './outgoing.ts';
