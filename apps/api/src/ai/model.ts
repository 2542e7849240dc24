import { createOpenAICompatible } from '@ai-sdk/openai-compatible';
import {
  extractJsonMiddleware,
  extractReasoningMiddleware,
  generateText,
  jsonSchema,
  Output,
  wrapLanguageModel,
  zodSchema,
} from 'ai';
import { z } from 'zod';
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

/** Removes a code fence or prose around the JSON object in `text`. */
function extractJsonObject(text: string): string {
  return text.slice(text.indexOf('{'), text.lastIndexOf('}') + 1);
}

export function createAiModel({ baseUrl, modelId, apiKey }: AiModelSettings): AiModel {
  const provider = createOpenAICompatible({
    name: 'operator',
    baseURL: baseUrl,
    apiKey,
    supportsStructuredOutputs: true,
  });
  return wrapLanguageModel({
    model: provider.chatModel(modelId),
    // An answer passes through these from last to first.
    middleware: [
      extractJsonMiddleware({ transform: extractJsonObject }),
      // Some chat templates put the opening tag in the prompt, so the answer lacks it.
      extractReasoningMiddleware({ tagName: 'think', startWithReasoning: true }),
    ],
  });
}

interface ModelQuery {
  instructions: string;
  /** Everything that comes from a user. It is sent as JSON, in a message of its own. */
  data: object;
  /** Constrains a model that supports structured output. Other models ignore it. */
  formatSchema: z.ZodType;
}

/** Rejects on a timeout, an error response or an answer that is not a JSON object. */
export async function queryModel(
  model: AiModel,
  { instructions, data, formatSchema }: ModelQuery,
): Promise<Record<string, unknown>> {
  const { output } = await generateText({
    model,
    instructions,
    prompt: JSON.stringify(data),
    // A plain JSON schema is sent but not enforced. The caller validates the answer.
    output: Output.object({ schema: jsonSchema(zodSchema(formatSchema).jsonSchema) }),
    temperature: 0,
    maxOutputTokens: MAX_OUTPUT_TOKENS,
    maxRetries: 0,
    timeout: MODEL_TIMEOUT_MS,
  });
  return z.looseObject({}).parse(output);
}
