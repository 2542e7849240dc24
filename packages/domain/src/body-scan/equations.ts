// Least-squares fits to the 2012 US Army anthropometric survey (ANSUR II). See docs/camera.md.
import type { Profile, Sex } from '../profile/index.ts';

export const GIRTH_SITES = ['chest', 'waist', 'hip'] as const;
export type GirthSite = (typeof GIRTH_SITES)[number];

export type ScanSubject = Pick<Profile, 'sex' | 'heightCm' | 'weightKg'>;

type ModelSex = Exclude<Sex, 'unspecified'>;

/** The coefficient of each input, for lengths in centimetres and weight in kilograms. */
type Coefficients = Record<'intercept' | 'breadth' | 'depth' | 'height' | 'weight', number>;

// The chest has no breadth term, because a silhouette does not show the survey's chest breadth.
const GIRTH_COEFFICIENTS: Record<ModelSex, Record<GirthSite, Coefficients>> = {
  female: {
    chest: { intercept: 35.45404, breadth: 0, depth: 2.30357, height: -0.06529, weight: 0.19007 },
    waist: {
      intercept: 40.56647,
      breadth: 1.13778,
      depth: 0.86682,
      height: -0.18701,
      weight: 0.34543,
    },
    hip: {
      intercept: 53.98579,
      breadth: 0.82295,
      depth: 0.33904,
      height: -0.11348,
      weight: 0.43728,
    },
  },
  male: {
    chest: { intercept: 62.47562, breadth: 0, depth: 1.60116, height: -0.14779, weight: 0.33555 },
    waist: {
      intercept: 43.92652,
      breadth: 0.93358,
      depth: 0.96087,
      height: -0.18633,
      weight: 0.3451,
    },
    hip: {
      intercept: 59.26029,
      breadth: 0.64092,
      depth: 0.29134,
      height: -0.11253,
      weight: 0.38751,
    },
  },
};

const SITE_HEIGHT_FRACTIONS: Record<ModelSex, Record<GirthSite, number>> = {
  female: { chest: 0.7192, waist: 0.6017, hip: 0.5118 },
  male: { chest: 0.7351, waist: 0.6014, hip: 0.5055 },
};

const BODY_FAT_INTERCEPTS: Record<ModelSex, number> = { female: 76, male: 64 };

/** Returns the value for `sex`, or the mean of both sexes if it is unspecified. */
function computeForSex(sex: Sex, computeValue: (modelSex: ModelSex) => number): number {
  if (sex !== 'unspecified') return computeValue(sex);
  return (computeValue('female') + computeValue('male')) / 2;
}

/** Returns the mean height of `site` above the floor, as a fraction of stature. */
export function getSiteHeightFraction(site: GirthSite, sex: Sex): number {
  return computeForSex(sex, (modelSex) => SITE_HEIGHT_FRACTIONS[modelSex][site]);
}

export function estimateGirthCm(
  site: GirthSite,
  { sex, heightCm, weightKg }: ScanSubject,
  { breadthCm, depthCm }: { breadthCm: number; depthCm: number },
): number {
  return computeForSex(sex, (modelSex) => {
    const { intercept, breadth, depth, height, weight } = GIRTH_COEFFICIENTS[modelSex][site];
    return (
      intercept + breadth * breadthCm + depth * depthCm + height * heightCm + weight * weightKg
    );
  });
}

/** Relative Fat Mass (Woolcott and Bergman, 2018). */
export function estimateBodyFatPct({ sex, heightCm }: ScanSubject, waistCm: number): number {
  const intercept = computeForSex(sex, (modelSex) => BODY_FAT_INTERCEPTS[modelSex]);
  return intercept - (20 * heightCm) / waistCm;
}
