const RESERVED = ['example.com', 'example.net', 'example.org', 'example', 'test', 'invalid'];

/** Names set aside by RFC 2606: no real company or person is behind them. */
export function isReservedDomain(domain: string): boolean {
  const name = `.${domain.toLowerCase().replace(/\.$/, '')}`;
  return RESERVED.some((reserved) => name.endsWith(`.${reserved}`));
}
