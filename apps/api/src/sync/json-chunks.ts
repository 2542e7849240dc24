import type { Context } from 'hono';

/** Consecutive parts of one JSON text. Joining them would copy a page of megabytes. */
export type JsonChunks = string[];

export function respondWithChunks(context: Context, chunks: JsonChunks): Response {
  const body = new ReadableStream({
    start(controller) {
      for (const chunk of chunks) controller.enqueue(Buffer.from(chunk));
      controller.close();
    },
  });
  return context.body(body, 200, { 'content-type': 'application/json' });
}
