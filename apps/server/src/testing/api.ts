import { API_PATH, type Api } from '@approval/domain';

/** Calls the server as an outside program would. A refusal is thrown with its `status`, `code` and `data`. */
export function connect(url: string, token: () => string | Promise<string> = () => ''): Api {
  const call = (path: string) => async (input: unknown) => {
    const response = await fetch(`${url}${API_PATH}/${path}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', authorization: `Bearer ${await token()}` },
      body: JSON.stringify(input ?? {}),
    });
    const body = await response.json();
    if (response.ok) return body;
    throw Object.assign(new Error(body.message), body, { status: response.status });
  };
  const byName = (make: (name: string) => unknown) =>
    new Proxy(
      {},
      { get: (_, name) => (name === 'then' || typeof name !== 'string' ? undefined : make(name)) },
    );
  return byName((group) => byName((name) => call(`${group}/${name}`))) as Api;
}
