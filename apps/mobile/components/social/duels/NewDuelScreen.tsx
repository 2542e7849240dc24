import type { Person } from '@fettle/domain/social';
import { type ReactNode, useState } from 'react';
import { DetailScreen, PageTitle } from '../../ui/index.ts';
import { FriendList } from '../people/FriendList.tsx';
import { DuelSetupScreen } from './DuelSetupScreen.tsx';

export function NewDuelScreen(): ReactNode {
  const [opponent, setOpponent] = useState<Person | null>(null);
  if (opponent) return <DuelSetupScreen opponent={opponent} onBack={() => setOpponent(null)} />;
  return (
    <DetailScreen title="New duel" isScrollable={false}>
      <FriendList
        header={
          <PageTitle
            title="Who are you taking on?"
            description="Pick a friend or someone from your groups."
          />
        }
        onSelect={setOpponent}
      />
    </DetailScreen>
  );
}
