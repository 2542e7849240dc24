export { estimateBodyFatPct, estimateGirthCm, GIRTH_SITES, type GirthSite } from './equations.ts';
export * from './history.ts';
export type { PhotoProblem, ScanView } from './photo-checks.ts';
export * from './scan-progress.ts';
export { type BodyEstimates, type BodyScan, bodyScanSchema } from './schema.ts';
export { SCAN_PHOTO_SIZE, type Silhouette } from './silhouette.ts';
