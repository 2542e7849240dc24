import { createHmac } from 'node:crypto';

export function computeHmac(secret: string, value: string): string {
  return createHmac('sha256', secret).update(value).digest('base64url');
}
