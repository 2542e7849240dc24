export * from './age.ts';
export * from './deletion.ts';
export * from './errors.ts';
export * from './operator.ts';
export * from './passkeys.ts';
export * from './privacy-notice.ts';
export * from './schema.ts';
export * from './terms-of-use.ts';
