import { Hono } from 'hono';
import type { FakeApiState } from '../state.ts';

export function createFakeSocialRouter(_state: FakeApiState): Hono {
  return new Hono();
}
