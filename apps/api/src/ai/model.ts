import { createOpenAICompatible } from '@ai-sdk/openai-compatible';
import { generateText, Output } from 'ai';
import type { z } from 'zod';
import type { AppDependencies } from '../dependencies.ts';

/** Shorter than the phone's timeout, so that the phone receives the refusal. */
const MODEL_TIMEOUT_MS = 8000;
const MAX_OUTPUT_TOKENS = 1500;

export type AiModel = NonNullable<AppDependencies['aiModel']>;

export interface AiModelSettings {
  /** The address of an OpenAI-compatible API, up to `/chat/completions`. */
  baseUrl: string;
  modelId: string;
  apiKey?: string;
}

export function createAiModel({ baseUrl, modelId, apiKey }: AiModelSettings): AiModel {
  const provider = createOpenAICompatible({
    name: 'operator',
    baseURL: baseUrl,
    apiKey,
    supportsStructuredOutputs: true,
  });
  return provider.chatModel(modelId);
}

interface ModelQuery<Answer> {
  instructions: string;
  /** Everything that comes from a user. It is sent as JSON, in a message of its own. */
  data: object;
  answerSchema: z.ZodType<Answer>;
}

/** Rejects on a timeout, an error response or an answer that `answerSchema` rejects. */
export async function queryModel<Answer>(
  model: AiModel,
  { instructions, data, answerSchema }: ModelQuery<Answer>,
): Promise<Answer> {
  const { output } = await generateText({
    model,
    instructions,
    prompt: JSON.stringify(data),
    output: Output.object({ schema: answerSchema }),
    maxOutputTokens: MAX_OUTPUT_TOKENS,
    maxRetries: 0,
    timeout: MODEL_TIMEOUT_MS,
  });
  return output;
}
