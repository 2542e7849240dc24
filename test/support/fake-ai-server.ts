import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { serve } from '@hono/node-server';
import { Hono } from 'hono';

interface ModelRequest {
  authorization: string | undefined;
  model: string;
  temperature: number;
  response_format: { json_schema: { schema: object } };
  messages: { role: string; content: string }[];
}

/** Builds an OpenAI-compatible response whose message is `content`. */
export function buildCompletion(content: string): Response {
  return Response.json({
    choices: [{ index: 0, finish_reason: 'stop', message: { role: 'assistant', content } }],
  });
}

/** Starts an OpenAI-compatible server on a loopback port. Tests replace `createResponse`. */
export async function startFakeAiServer() {
  const app = new Hono();
  app.post('/v1/chat/completions', async (context) => {
    const body = await context.req.json<ModelRequest>();
    fakeServer.requests.push({ ...body, authorization: context.req.header('authorization') });
    return fakeServer.createResponse();
  });
  const server = serve({ fetch: app.fetch, hostname: '127.0.0.1', port: 0 }) as Server;
  await once(server, 'listening');

  const fakeServer = {
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    requests: [] as ModelRequest[],
    createResponse: (): Response | Promise<Response> => buildCompletion('{}'),
    stopServer() {
      server.close();
      server.closeAllConnections();
    },
  };
  return fakeServer;
}
