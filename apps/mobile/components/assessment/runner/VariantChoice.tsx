import {
  describeProtocolChoice,
  TEST_VARIANT_LABELS,
  type TestOffer,
  type TestVariant,
} from '@fettle/domain/assessment';
import type { ReactNode } from 'react';
import { getTestClipCode } from '../../media/clips.ts';
import { Poster } from '../../media/Poster.tsx';
import { IconCaption, ListCard, ListRow } from '../../ui/index.ts';
import { TestPage } from './TestPage.tsx';

interface VariantChoiceProps {
  offer: TestOffer;
  onChoose: (variant: TestVariant | null) => void;
}

export function VariantChoice({
  offer: { test, protocols },
  onChoose,
}: VariantChoiceProps): ReactNode {
  return (
    <TestPage test={test} description="Which version will you do?">
      <ListCard>
        {protocols.map((protocol) => (
          <ListRow
            key={protocol.variant}
            leading={<Poster clipCode={getTestClipCode(test.code, protocol.variant)} size={72} />}
            title={protocol.variant ? TEST_VARIANT_LABELS[protocol.variant] : test.name}
            description={describeProtocolChoice(protocol)}
            onPress={() => onChoose(protocol.variant)}
          />
        ))}
      </ListCard>
      <IconCaption
        icon="repeat"
        text="Do the same version each time, so that your results can be compared."
      />
    </TestPage>
  );
}
