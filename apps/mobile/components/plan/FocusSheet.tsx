import {
  FITNESS_DOMAIN_LABELS,
  FITNESS_DOMAINS,
  type FitnessDomain,
} from '@fettle/domain/assessment';
import {
  describeFocusWork,
  findFocusWork,
  getBlock,
  MAX_FOCUS_COUNT,
} from '@fettle/domain/planning';
import { type ReactNode, useState } from 'react';
import type { WeekPlan } from '../../hooks/planning/useWeekPlan.ts';
import { colors, domainStyles } from '../../theme.ts';
import { Button, Icon, IconTile, ListCard, ListRow, Sheet, Text, Touchable } from '../ui/index.ts';

function describeDomain(domain: FitnessDomain, { plan, member }: WeekPlan): string {
  const area = member.testedAreas?.find((item) => item.domain === domain);
  const score = area ? `Score ${area.score}` : 'Not scored yet';
  const work = findFocusWork(plan, domain);
  return work ? `${score} · ${describeFocusWork(work)}` : score;
}

interface FocusSheetProps {
  week: WeekPlan;
  /** Receives `null` to follow the test results again. */
  onSave: (domains: FitnessDomain[] | null) => void;
  onClose: () => void;
}

export function FocusSheet({ week, onSave, onClose }: FocusSheetProps): ReactNode {
  const currentDomains = (week.plan.focusWork ?? []).map(({ domain }) => domain);
  const [domains, setDomains] = useState(currentDomains);
  const hasChanges = domains.join() !== currentDomains.join();

  function toggleDomain(domain: FitnessDomain): void {
    if (domains.includes(domain)) setDomains(domains.filter((other) => other !== domain));
    else setDomains([...domains, domain].slice(-MAX_FOCUS_COUNT));
  }

  const footer = (
    <>
      <Button label="Save" isDisabled={!hasChanges} onPress={() => onSave(domains)} />
      {getBlock(week.plan).chosenDomains !== null && (
        <Button
          label="Follow my test results"
          variant="text"
          size="small"
          onPress={() => onSave(null)}
        />
      )}
    </>
  );
  return (
    <Sheet title="Your focus" onClose={onClose} footer={footer}>
      <Text color={colors.mutedText}>
        Up to two areas get extra work in this block. We suggest them from your test results.
      </Text>
      <ListCard>
        {FITNESS_DOMAINS.map((domain) => {
          const isSelected = domains.includes(domain);
          return (
            <Touchable
              key={domain}
              role="checkbox"
              aria-checked={isSelected}
              onPress={() => toggleDomain(domain)}
            >
              <ListRow
                leading={
                  <IconTile name={domainStyles[domain].icon} color={domainStyles[domain].color} />
                }
                title={FITNESS_DOMAIN_LABELS[domain]}
                description={describeDomain(domain, week)}
                trailing={
                  <Icon
                    name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                    size={24}
                    color={isSelected ? colors.action : colors.outline}
                  />
                }
              />
            </Touchable>
          );
        })}
      </ListCard>
    </Sheet>
  );
}
