import type { TestCode } from './fitness-test.ts';
import { VO2_MAX_CITATIONS } from './vo2-max.ts';

export const EVIDENCE_GRADE_LABELS = {
  A: 'Strong source',
  B: 'Fair source',
  C: 'Rough estimate',
};
export type EvidenceGrade = keyof typeof EVIDENCE_GRADE_LABELS;

interface NormSource {
  name: string;
  citation: string;
  population: string;
  evidenceGrade: EvidenceGrade;
  /** The main limit of a score from this source. */
  caveat: string;
  /** Set if older users are scored from the test's next source. */
  maxAge?: number;
}

type Study = Pick<NormSource, 'name' | 'citation' | 'population' | 'evidenceGrade'>;

const SENIOR_FITNESS_STUDY: Study = {
  name: 'Senior Fitness Test norms, 1999',
  citation: 'Rikli RE, Jones CJ. J Aging Phys Act 1999;7:162–181',
  population: '7,183 US adults aged 60 to 94 who live independently',
  evidenceGrade: 'A',
};

const STANCE_STUDY: Omit<Study, 'evidenceGrade'> = {
  name: 'Springer and others, 2007',
  citation: 'Springer BA et al. J Geriatr Phys Ther 2007;30(1):8–15',
  population: '549 healthy US adults, with women and men counted together',
};

function buildNhanesStudy(years: string, population: string): Study {
  return {
    name: `US national health survey, ${years}`,
    citation: `National Center for Health Statistics. NHANES ${years}`,
    population,
    evidenceGrade: 'A',
  };
}

const BODY_MEASURES_STUDY = buildNhanesStudy('2015–2018', 'A national sample of US adults');

const NORM_SOURCES: Partial<Record<TestCode, NormSource[]>> = {
  pushUp: [
    {
      name: 'CSEP-PATH push-up ratings, 2019',
      citation:
        'Canadian Society for Exercise Physiology. CSEP-PATH Resource Manual, 2nd ed., 2019',
      population: 'Canadians aged 15 to 69: men on their toes, women on their knees',
      evidenceGrade: 'B',
      caveat: 'The source gives five ratings. We treat each as a fifth of the population.',
    },
  ],
  armCurl: [
    { ...SENIOR_FITNESS_STUDY, caveat: 'The comparison only holds for the stated weight.' },
  ],
  gripStrength: [
    {
      ...buildNhanesStudy('2011–2014', 'US adults who can grip with both hands'),
      caveat: 'A home dynamometer may read higher or lower than the survey’s.',
    },
  ],
  benchPressRatio: [
    {
      name: 'The Cooper Institute, 2002',
      citation: 'The Cooper Institute. The Physical Fitness Specialist Manual, revised 2002',
      population: 'Adults tested on a bench press machine',
      evidenceGrade: 'B',
      caveat:
        'Your one-rep max is an estimate, and an easy set understates it. We convert it to the machine that the source used.',
    },
  ],
  twoMinuteStep: [
    { ...SENIOR_FITNESS_STUDY, caveat: 'The comparison only holds if you counted one knee.' },
  ],
  restingHeartRate: [
    {
      ...buildNhanesStudy('2011–2018', 'US adults with a regular pulse and no beta blocker'),
      caveat:
        'Your pulse only hints at aerobic fitness. Caffeine, stress and poor sleep move it too.',
    },
  ],
  vo2Max: [
    {
      name: 'FRIEND registry, 2022',
      citation: 'Kaminsky LA et al. Mayo Clin Proc 2022;97(2):285–293',
      population: 'Healthy US adults tested on a treadmill in 34 laboratories',
      evidenceGrade: 'A',
      caveat:
        'Your value is estimated, not measured in a lab, so the score can be 20 points out or more.',
    },
  ],
  sitAndReach: [
    {
      name: 'Canadian Health Measures Survey, 2019',
      citation: 'Hoffmann MD et al. Health Reports 2019;30(10):14–22',
      population: 'A national sample of 5,188 Canadians aged 6 to 69',
      evidenceGrade: 'A',
      caveat: 'Your warm-up and the length of your arms and legs affect your reach.',
    },
  ],
  chairSitAndReach: [
    {
      ...SENIOR_FITNESS_STUDY,
      caveat: 'This distance can’t be compared with a reach on the floor.',
    },
  ],
  kneeToWall: [
    {
      name: 'McBride and others, 2026',
      citation: 'McBride et al. Musculoskelet Sci Pract 2026;82:103525',
      population: '899 healthy adults in Canada, Spain and Iran',
      evidenceGrade: 'B',
      caveat: 'This covers your ankles only, and each age group in the study is small.',
    },
  ],
  singleLegStanceEyesOpen: [
    {
      ...STANCE_STUDY,
      evidenceGrade: 'B',
      caveat: 'Many people hold the full 45 seconds, and they all share one score.',
    },
  ],
  singleLegStanceEyesClosed: [
    {
      ...STANCE_STUDY,
      evidenceGrade: 'C',
      caveat: 'The scale is modelled from one small study. Trust your trend more than your score.',
    },
  ],
  functionalReach: [
    {
      name: 'Duncan and others, 1990',
      citation: 'Duncan PW et al. J Gerontol 1990;45(6):M192–M197',
      population: '128 US volunteers aged 21 to 87',
      evidenceGrade: 'C',
      caveat: 'The study is small, favours taller people and scores harshly from age 60.',
    },
  ],
  waistToHeightRatio: [
    {
      ...BODY_MEASURES_STUDY,
      caveat:
        'A score of 50 means typical, which isn’t the same as healthy. The healthy range is 0.4 to just under 0.5.',
    },
  ],
  bmi: [
    {
      ...BODY_MEASURES_STUDY,
      caveat:
        'BMI can’t tell muscle from fat, and typical isn’t the same as healthy. The healthy range is 18.5 to 24.9.',
    },
  ],
  sitToStand1Min: [
    {
      name: 'Strassmann and others, 2013',
      citation: 'Strassmann A et al. Int J Public Health 2013;58(6):949–953',
      population: '6,926 Swiss adults aged 20 to 79',
      evidenceGrade: 'A',
      caveat: 'This is a fit group, so you may score lower here than on the 30-second chair stand.',
    },
  ],
  chairStand30s: [
    {
      name: 'Rodriguez-Castro and others, 2025',
      citation: 'Rodriguez-Castro J et al. Colombia Medica 2025;56(4)',
      population: '282 healthy Colombian adults aged 18 to 59',
      evidenceGrade: 'B',
      caveat: 'The age groups are small, and scores run higher than on the 1-minute test.',
      maxAge: 59,
    },
    { ...SENIOR_FITNESS_STUDY, caveat: 'The study used a 43 cm seat. A higher one is easier.' },
  ],
};

export function findNormSource(testCode: TestCode, age: number): NormSource | undefined {
  return NORM_SOURCES[testCode]?.find(({ maxAge = Infinity }) => age <= maxAge);
}

export function isRoughEstimate(testCode: TestCode, age: number): boolean {
  return findNormSource(testCode, age)?.evidenceGrade === 'C';
}

/** Returns the citation of every norm table and equation once, in alphabetical order. */
export function listNormCitations(): string[] {
  const citations = Object.values(NORM_SOURCES)
    .flat()
    .map((source) => source.citation);
  return [...new Set([...citations, ...VO2_MAX_CITATIONS])].sort();
}
