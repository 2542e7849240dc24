import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { DEV_AUTH_SECRET } from './dependencies.ts';

export interface ProductionProcess {
  child: ChildProcess;
  url: string;
}

export function buildProductionEnvironment(databaseUrl: string): Record<string, string> {
  return {
    DATABASE_URL: databaseUrl,
    HOST: '127.0.0.1',
    PORT: '0',
    PUBLIC_URL: 'https://api.example.com',
    AUTH_SECRET: DEV_AUTH_SECRET,
    // Callers that send mail replace this with the address of their own SMTP server.
    SMTP_URL: 'smtp://127.0.0.1:1',
    MAIL_FROM: 'Fettle <hello@example.com>',
    TRUSTED_PROXY_COUNT: '1',
  };
}

/** Runs the production entry point with only `environment` set, and waits until it listens. */
export async function startProductionProcess(
  environment: Record<string, string>,
  [command, ...commandArguments]: [string, ...string[]] = [
    process.execPath,
    'apps/api/src/main.ts',
  ],
): Promise<ProductionProcess> {
  const child = spawn(command, commandArguments, {
    env: { NODE_ENV: 'production', ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const [firstLine] = await once(createInterface(child.stdout), 'line');
  const { port } = JSON.parse(firstLine) as { port: number };
  return { child, url: `http://127.0.0.1:${port}` };
}
