import { listNormCitations } from '@fettle/domain/assessment';
import type { ReactNode } from 'react';
import { ArticleScreen } from './ArticleScreen.tsx';

const SECTIONS = [
  { title: 'Test comparisons', text: listNormCitations().join('\n\n') },
  {
    title: 'Estimates',
    text: 'VO2max: Kline and others, 1987, and Cooper, 1968. Resting energy: Mifflin and others, 1990. Body fat: Woolcott and Bergman, 2018. Body scan: equations fitted to ANSUR II, the 2012 US Army body measurement survey. One-rep maximum: the Epley formula.',
  },
  {
    title: 'Training and nutrition guidance',
    text: 'Position stands of the American College of Sports Medicine and the International Society of Sports Nutrition, and the 2013 AHA/ACC/TOS obesity guideline.',
  },
  {
    title: 'Foods',
    text: 'USDA National Nutrient Database for Standard Reference, Release 28. Public domain.',
  },
  {
    title: 'Medication names',
    // The NLM's terms of use require the second and third sentences.
    text: 'A subset of RxNorm, which may not reflect its latest release, with brand names from the European Medicines Agency. This product uses publicly available data courtesy of the U.S. National Library of Medicine (NLM), National Institutes of Health, Department of Health and Human Services. NLM is not responsible for the product and does not endorse or recommend this or any other product.',
  },
  {
    title: 'Camera models',
    text: 'MoveNet and MediaPipe Selfie Segmentation, by Google, running on TensorFlow.js. Apache License 2.0.',
  },
  {
    title: 'Exercise videos',
    text: 'Rendered for Fettle from the core assets of the MakeHuman project. CC0.',
  },
  {
    title: 'Typeface, icons and software',
    text: 'Inter, by the Inter Project Authors: SIL Open Font License 1.1. Ionicons, React Native, Expo, TanStack, Zod, date-fns, MiniSearch, Papa Parse and Gifted Charts: MIT License. Simple Statistics: ISC License.',
  },
];

export function SourcesScreen(): ReactNode {
  return <ArticleScreen title="Sources and licences" sections={SECTIONS} />;
}
