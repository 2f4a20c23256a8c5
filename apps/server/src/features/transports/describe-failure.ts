import type { Login } from './credentials.ts';

export type ServerError = Error & {
  code?: string;
  response?: unknown;
  responseText?: string;
  authenticationFailed?: boolean;
};

/** What is wrong with a connection, in words an admin can act on. */
export function describeFailure(error: ServerError, { host, port, pass }: Login): string {
  const server = `${host}:${port}`;
  const said = error.responseText ?? (typeof error.response === 'string' ? error.response : error.message);
  const words = (pass ? said.replaceAll(pass, '…') : said).replace(/[\s\0]+/g, ' ').slice(0, 300);
  const clues = `${error.code} ${error.message}`;
  if (error.authenticationFailed || error.code === 'EAUTH') return `${server} refused the login: ${words}`;
  if (/ENOTFOUND|EAI_AGAIN|EDNS/.test(clues)) return `There is no server named ${host}`;
  if (/ECONNREFUSED/.test(clues)) return `Nothing is listening at ${server}`;
  if (/cert/i.test(clues)) return `The TLS certificate of ${server} is not trusted: ${words}`;
  if (/wrong version number|packet length/i.test(clues))
    return `${server} does not start with TLS. Choose STARTTLS or another port`;
  if (/STARTTLS|ETLS/i.test(clues)) return `${server} does not offer TLS, which is required`;
  if (/timeout|timed? ?out|greeting/i.test(clues)) return `${server} did not answer in time`;
  return `${server} failed: ${words}`;
}
