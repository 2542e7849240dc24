export * from './command.ts';
export * from './context.ts';
export { parseVoiceCommand } from './parser/parse-command.ts';
