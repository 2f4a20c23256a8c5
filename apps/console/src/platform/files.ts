import { CallError } from '@approval/client';
import { API_PATH, type ImportOptions } from '@approval/domain';
import { client } from './client';

/** The calls that take or give a file, not JSON. */
export async function postFile(
  path: 'imports/csv' | 'exports/csv',
  options: ImportOptions,
  file?: File,
): Promise<Response> {
  const query = new URLSearchParams(Object.entries(options).filter(([, value]) => value !== undefined));
  const headers = {
    authorization: `Bearer ${await client.session.accessToken()}`,
    ...(file && { 'content-type': 'text/csv' }),
  };
  const response = await fetch(`${API_PATH}/${path}?${query}`, { method: 'POST', headers, body: file });
  if (!response.ok) throw new CallError(response.status, await response.json());
  return response;
}

export function download(name: string, content: Blob): void {
  const href = URL.createObjectURL(content);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}
