import {
  type ErrorBody,
  type ImportOptions,
  type ImportPreview,
  type ImportResult,
  MAX_CSV_BYTES,
} from '@approval/domain';
import { useEffect, useState } from 'react';
import { postFile } from '@/platform/files';

type State = { preview?: ImportPreview; error?: string; progress?: number; result?: ImportResult };

/** Previews the file whenever it or the options change, and imports it on request. */
export function useImport(file: File | null, options: ImportOptions): State & { run(): Promise<void> } {
  const [state, setState] = useState<State>({});

  useEffect(() => {
    if (!file || file.size > MAX_CSV_BYTES)
      return setState(file ? { error: 'The file is over 50 MB. Split it and import each part.' } : {});
    let isCurrent = true;
    postFile('imports/csv', { ...options, mode: 'preview' }, file)
      .then(
        async (response) => ({ preview: await response.json() }),
        (error) => ({ error: error.message }),
      )
      .then((next) => isCurrent && setState(next));
    return () => {
      isCurrent = false;
    };
  }, [file, options]);

  async function run(): Promise<void> {
    const { body } = await postFile('imports/csv', { ...options, mode: 'progress' }, file ?? undefined);
    const reader = body?.pipeThrough(new TextDecoderStream()).getReader();
    let rest = '';
    for (let chunk = await reader?.read(); chunk?.value !== undefined; chunk = await reader?.read()) {
      const lines = (rest + chunk.value).split('\n');
      rest = lines.pop() ?? '';
      for (const line of lines) {
        const news: { done: number; total: number } | ImportResult | ErrorBody = JSON.parse(line);
        if ('done' in news) setState((before) => ({ ...before, progress: (100 * news.done) / news.total }));
        else
          setState(({ preview }) =>
            'created' in news ? { preview, result: news } : { preview, error: news.message },
          );
      }
    }
  }

  return { ...state, run };
}
