import type { DomainChange } from '@fettle/domain/assessment';
import { type ReactNode, useState } from 'react';
import { colors } from '../../../theme.ts';
import { Icon, ListCard, ListRow, Touchable } from '../../ui/index.ts';
import { ChangeRow } from './ChangeRow.tsx';

function renderChange(change: DomainChange): ReactNode {
  return <ChangeRow key={change.result.id} change={change} />;
}

/** A row for each domain of a report. Two or more without a real change collapse into one. */
export function ChangeList({ changes }: { changes: readonly DomainChange[] }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const unchanged = changes.filter(({ comparison }) => comparison === 'unchanged');
  const isCollapsible = unchanged.length > 1;
  return (
    <ListCard>
      {changes.filter((change) => !unchanged.includes(change)).map(renderChange)}
      {isCollapsible && (
        <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
          <ListRow
            leading={<Icon name="remove" size={18} color={colors.mutedText} />}
            title={`${unchanged.length} areas about the same`}
            description="Within day-to-day variation"
            trailing={
              <Icon
                name={isExpanded ? 'chevron-up' : 'chevron-down'}
                size={18}
                color={colors.mutedText}
              />
            }
          />
        </Touchable>
      )}
      {(isExpanded || !isCollapsible) && unchanged.map(renderChange)}
    </ListCard>
  );
}
