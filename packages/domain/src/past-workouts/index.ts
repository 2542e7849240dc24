export * from './empty-sessions.ts';
export * from './past-session.ts';
export * from './templates.ts';
