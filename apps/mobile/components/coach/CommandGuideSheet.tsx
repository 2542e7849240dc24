import type { ReactNode } from 'react';
import { colors } from '../../theme.ts';
import {
  type IconName,
  IconTile,
  ListCard,
  ListRow,
  Notice,
  SectionHeader,
  Sheet,
  Text,
} from '../ui/index.ts';

type Example = readonly [icon: IconName, phrase: string, effect: string];

const WORKOUT_EXAMPLES: Example[] = [
  ['checkmark', '8 reps at 60, effort 7', 'Logs the set and reads it back'],
  ['checkmark-done', 'Log set', 'Logs the numbers on screen'],
  ['pencil', 'Actually 9 reps', 'Corrects the last set'],
  ['arrow-forward', 'What’s next?', 'Tells you the exercise, reps and load'],
  ['play', 'Start', 'Times your set while the coach stays quiet'],
  ['swap-horizontal', 'Other side', 'Restarts the timer for your second side'],
  ['play-skip-forward', 'Skip rest', 'Goes straight to the next set'],
  ['play-forward', 'Skip this exercise', 'Moves on to the next exercise'],
  ['arrow-undo', 'Undo', 'Takes back your last action'],
  ['flag', 'Finish', 'Saves your workout'],
];

const SET_KIND_EXAMPLES: Example[] = [
  ['barbell', '5 reps plus 10', 'Logs weight added to a bodyweight lift'],
  ['arrow-up-circle', '8 reps, 20 assistance', 'Logs an assisted pull-up or dip'],
  ['trending-down', 'Drop set, 8 reps at 40', 'Adds a drop set to the last set'],
  ['map', '3 miles in 30 minutes', 'Logs a distance, in miles or kilometres'],
];

const CHECK_IN_EXAMPLES: Example[] = [
  ['battery-half', 'I’m tired', 'Drops the intensity one level'],
  ['walk', 'My legs are sore', 'Swaps lower-body work'],
  ['thermometer', 'I have a cold', 'Switches to gentle mobility'],
  ['home', 'I’m at home', 'Uses your home equipment'],
];

function ExampleList({ examples }: { examples: Example[] }): ReactNode {
  return (
    <ListCard>
      {examples.map(([icon, phrase, effect]) => (
        <ListRow
          key={phrase}
          title={`‘${phrase}’`}
          description={effect}
          leading={<IconTile name={icon} color={colors.blue} />}
        />
      ))}
    </ListCard>
  );
}

export function CommandGuideSheet({ onClose }: { onClose: () => void }): ReactNode {
  return (
    <Sheet title="What you can say" onClose={onClose}>
      <Text color={colors.mutedText}>Begin with ‘Hey coach’, then use your own words.</Text>
      <ExampleList examples={WORKOUT_EXAMPLES} />
      <SectionHeader title="Other kinds of set" />
      <ExampleList examples={SET_KIND_EXAMPLES} />
      <SectionHeader title="Adjust today’s session" />
      <ExampleList examples={CHECK_IN_EXAMPLES} />
      <Notice
        tone="success"
        icon="lock-closed"
        message="Speech is recognised on this phone and never recorded."
      />
    </Sheet>
  );
}
