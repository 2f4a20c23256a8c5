import { DraftText } from '@approval/domain';
import { APICallError, generateText, NoObjectGeneratedError, NoOutputGeneratedError, Output } from 'ai';
import * as z from 'zod';
import { loadLanguageModel, type ModelConnection } from './language-model.ts';

/** Room for a reasoning model to think before it writes. */
const MAX_OUTPUT_TOKENS = 4000;
const MAX_PROVIDER_WORDS = 200;

// The limits are a refinement because providers refuse length keywords in a strict schema.
const Email = z
  .object({ subject: z.string(), body: z.string() })
  .refine((email) => DraftText.safeParse(email).success);

type Question = {
  instructions: string;
  prompt: string;
  signal: AbortSignal;
  /** Called for every answer, unusable ones too: they are billed all the same. */
  onUsage: (tokens: number) => Promise<void>;
};

/** One request. Retrying is left to the agent loop, so that attempts never multiply. */
export async function askModel(
  connection: ModelConnection,
  { instructions, prompt, signal, onUsage }: Question,
): Promise<DraftText> {
  try {
    const { output } = await generateText({
      model: await loadLanguageModel(connection),
      instructions,
      prompt,
      output: Output.object({ name: 'email', schema: Email }),
      maxOutputTokens: MAX_OUTPUT_TOKENS,
      maxRetries: 0,
      abortSignal: signal,
      providerOptions: { anthropic: { structuredOutputMode: 'outputFormat' }, openai: { store: false } },
      onStepEnd: ({ usage }) => onUsage((usage.inputTokens ?? 0) + (usage.outputTokens ?? 0)),
    });
    return DraftText.parse(output);
  } catch (error) {
    throw new Error(signal.aborted ? 'The model did not answer in time.' : explain(error, connection));
  }
}

/** The SDK's error holds the whole prompt, so only this sentence leaves, without the error as its cause. */
function explain(error: unknown, { apiKey }: ModelConnection): string {
  if (NoObjectGeneratedError.isInstance(error) || NoOutputGeneratedError.isInstance(error)) {
    return 'The model did not answer with a valid email.';
  }
  if (!APICallError.isInstance(error) || !error.statusCode) return 'The model could not be reached.';
  if (error.statusCode === 401) return 'The provider refused the API key.';
  const words = apiKey ? error.message.replaceAll(apiKey, '…') : error.message;
  return `The provider answered ${error.statusCode}: ${words.slice(0, MAX_PROVIDER_WORDS)}`;
}
