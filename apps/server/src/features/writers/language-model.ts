import type { WriterProvider } from '@approval/domain';
import type { LanguageModel } from 'ai';

export type ModelConnection = {
  provider: Exclude<WriterProvider, 'local'>;
  model: string;
  baseUrl: string | null;
  apiKey: string | null;
};

/** Key and address are always passed, or the SDKs would lend a workspace those in the server's environment. */
export async function loadLanguageModel({
  provider,
  model,
  ...connection
}: ModelConnection): Promise<LanguageModel> {
  const apiKey = connection.apiKey ?? '';
  switch (provider) {
    case 'anthropic': {
      const { createAnthropic } = await import('@ai-sdk/anthropic');
      return createAnthropic({ apiKey, baseURL: connection.baseUrl ?? 'https://api.anthropic.com/v1' })(
        model,
      );
    }
    case 'openai': {
      const { createOpenAI } = await import('@ai-sdk/openai');
      return createOpenAI({ apiKey, baseURL: connection.baseUrl ?? 'https://api.openai.com/v1' })(model);
    }
    case 'compatible': {
      const { createOpenAICompatible } = await import('@ai-sdk/openai-compatible');
      const baseURL = connection.baseUrl ?? '';
      return createOpenAICompatible({ name: provider, apiKey, baseURL, supportsStructuredOutputs: true })(
        model,
      );
    }
  }
}
