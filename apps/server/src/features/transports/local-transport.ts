import type { MailTransport } from './mail-transport.ts';

/**
 * Delivers to nobody. Its mailbox is our own store, where the send job files each accepted email once per draft,
 * and its mail comes in through the inbound endpoint.
 */
export const localTransport: MailTransport = {
  send: async ({ messageId }) => ({ result: 'accepted', providerMessageId: messageId }),
  onInbound: () => () => {},
  catchUp: async () => {},
  fileInSent: async () => {},
};
