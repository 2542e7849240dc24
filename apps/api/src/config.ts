import parseAddresses from 'nodemailer/lib/addressparser';
import { z } from 'zod';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

export function isLoopbackUrl(url: string): boolean {
  return LOOPBACK_HOSTNAMES.includes(URL.parse(url)?.hostname ?? '');
}

const fingerprintSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(
    /^([\dA-F]{2}:){31}[\dA-F]{2}$/,
    'Expected a SHA-256 fingerprint: 32 bytes in the form AB:CD:…',
  );

export const databaseConfigSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
});

export const serverConfigSchema = databaseConfigSchema.extend({
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().optional(),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/ })
    .refine((url) => url.startsWith('https://') || isLoopbackUrl(url), 'Expected an https:// URL'),
  AUTH_SECRET: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  // No default is safe: too few makes all clients share one limit, too many trusts a forged header.
  TRUSTED_PROXY_COUNT: z.coerce
    .number('Expected the number of proxies that append to X-Forwarded-For, such as 1')
    .int()
    .min(0)
    .max(10),
  APP_ID: z.string().default('app.fettle'),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z\d]{10}$/)
    .optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: z
    .string()
    .transform((text) => text.split(','))
    .pipe(z.array(fingerprintSchema))
    .default([]),
});

/** The operator defaults to the sender of the server's mail. */
export const operatorConfigSchema = serverConfigSchema
  .pick({ MAIL_FROM: true })
  .extend({ OPERATOR_NAME: z.string().optional(), OPERATOR_EMAIL: z.email().optional() })
  .transform(({ MAIL_FROM, OPERATOR_NAME, OPERATOR_EMAIL }) => {
    const [sender] = parseAddresses(MAIL_FROM, { flatten: true });
    const email = OPERATOR_EMAIL ?? sender?.address ?? MAIL_FROM;
    return { name: OPERATOR_NAME || sender?.name || email, email };
  });

/** The output is `null` when no model is configured. */
export const aiConfigSchema = z
  .object({
    AI_BASE_URL: z.url({ protocol: /^https?$/ }).optional(),
    AI_MODEL_ID: z.string().optional(),
    AI_API_KEY: z.string().optional(),
  })
  .refine(
    (config) => Boolean(config.AI_BASE_URL) === Boolean(config.AI_MODEL_ID),
    'Set both AI_BASE_URL and AI_MODEL_ID, or neither',
  )
  .transform(({ AI_BASE_URL: baseUrl, AI_MODEL_ID: modelId, AI_API_KEY: apiKey }) =>
    baseUrl && modelId ? { baseUrl, modelId, apiKey } : null,
  );

/** Parses `process.env`, in which an empty value counts as unset. Exits if it is invalid. */
export function readConfig<Config>(schema: z.ZodType<Config>): Config {
  const entries = Object.entries(process.env).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(entries));
  if (result.success) return result.data;
  console.error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  return process.exit(1);
}
