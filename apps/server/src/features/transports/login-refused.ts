/** The mailbox's sign-in no longer works, so trying again will not help. */
export class LoginRefused extends Error {}
