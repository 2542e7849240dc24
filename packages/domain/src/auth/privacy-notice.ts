import type { ArticleSection } from './operator.ts';

/** Shown in the app and on the API's `/privacy` page. */
export const PRIVACY_NOTICE: readonly ArticleSection[] = [
  {
    title: 'Your data is not sold',
    text: 'We don’t sell your personal data, and Fettle has no advertising or analytics. Health data is never used for advertising.',
  },
  {
    title: 'What we store',
    text: 'Your email address, date of birth, profile, screening answers and medications, and the tests, plans, workouts, meals and body measurements that you save. It is encrypted in transit and used only to run Fettle for you.',
  },
  {
    title: 'What stays on your phone',
    text: 'Sleep, heart rate and heart-rate variability from your health store, and your recovery score. Camera images are processed on the phone and discarded. Speech is recognised on the phone and never recorded.',
  },
  {
    title: 'What other people see',
    text: 'Your groups and friends see your display name, the entries and results that you choose to share, and your count in a duel with them. They never see your email address. If you report someone, only we receive the report.',
  },
  {
    title: 'AI help',
    text: 'Only if you turn it on, your goal, training preferences, equipment and logged workouts are sent to an AI model. So is a command that the coach doesn’t know, word for word. We hold back commands that plainly mention your health or a medication, but can miss some, so leave out anything private. We never send your account details, screening answers, medication list, test results or health store readings.',
  },
  {
    title: 'Your choices',
    text: 'You can export your data in Settings, and delete your account there or online. Every record is erased within 30 days.',
  },
];
