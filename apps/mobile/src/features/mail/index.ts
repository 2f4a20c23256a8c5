export { MailScreen } from './mail-screen';
export { MessageCard } from './message-card';
export { ThreadRow } from './thread-row';
export { ThreadScreen } from './thread-screen';
