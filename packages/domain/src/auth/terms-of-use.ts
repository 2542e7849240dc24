import { MIN_AGE } from './age.ts';
import type { ArticleSection } from './operator.ts';

/** Shown in the app and on the API's `/terms` page. */
export const TERMS_OF_USE: readonly ArticleSection[] = [
  {
    title: 'Your account',
    text: `You must be ${MIN_AGE} or older. Your account is for you alone, so keep your email and passkeys safe. By creating it you accept these terms.`,
  },
  {
    title: 'Fettle is not medical care',
    text: 'Scores, age estimates, plans and food targets are educational estimates, never a diagnosis or a treatment. Ask a professional first if you are pregnant, injured, ill or recovering, or take medication. If you have an allergy, always check the label.',
  },
  {
    title: 'Train safely',
    text: 'Exercise carries a risk of injury, and you decide what you can do. Stop and get help if you feel chest pain, faint, or unusually short of breath.',
  },
  {
    title: 'Respect other members',
    text: 'We don’t tolerate abuse, harassment, impersonation, false results, or hateful, sexual or illegal names and text. Report anything of the kind to us. We may remove it and close the account behind it.',
  },
  {
    title: 'Your records are yours',
    text: 'You allow us to store them, and to show what you choose to share, only to run Fettle for you. You can export them or delete your account at any time.',
  },
  {
    title: 'The service',
    text: 'Fettle is provided as it is, and may change or be unavailable at times. Nothing in these terms limits the rights that the law gives you.',
  },
];
