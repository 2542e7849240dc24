export { createApp } from './app.ts';
export type { AppDependencies, Mail, Mailer } from './dependencies.ts';
export { startJobs } from './jobs.ts';
export { createLogger } from './logger.ts';
