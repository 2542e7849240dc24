export * from './health-terms.ts';
export * from './lift-choices.ts';
export * from './plan-request.ts';
export * from './plan-validation.ts';
export * from './schema.ts';
export * from './week-plan.ts';
