export type { CoachAction } from './action.ts';
export * from './parser/command.ts';
export * from './context.ts';
export * from './machine.ts';
export { parseVoiceCommand } from './parser/parse-command.ts';
export { toSpokenText } from './phrases.ts';
export * from './state.ts';
export type { RecognitionResult } from './utterance.ts';
export * from './voices.ts';
