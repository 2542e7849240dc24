import { addCalendarDays, formatDate, type LocalDate } from '@fettle/domain/common';
import { buildDatedId } from '@fettle/domain/nutrition';
import { buildShoppingList, formatShoppingList, type ShoppingItem } from '@fettle/domain/shopping';
import { Fragment, type ReactNode, useState } from 'react';
import { useCookablePlans } from '../../hooks/nutrition/useMealPlan.ts';
import { useToday } from '../../hooks/useClock.ts';
import { useProfile } from '../../hooks/useProfile.ts';
import { useDatedRecords } from '../../hooks/useRecords.ts';
import { useUserSession } from '../../providers/auth-context.ts';
import { useServices } from '../../providers/services-context.ts';
import { colors, spacing } from '../../theme.ts';
import {
  Card,
  DetailScreen,
  IconButton,
  ListCard,
  LoadingState,
  ProgressBar,
  Row,
  SectionHeader,
  Text,
} from '../ui/index.ts';
import { ShoppingItemRow } from './ShoppingItemRow.tsx';
import { getPlanWeekStart, type PlanWeek, WeekSelector } from './WeekSelector.tsx';

function formatDateRange(firstDate: LocalDate, lastDate: LocalDate): string {
  const lastDay = formatDate(lastDate, 'EEE d MMM');
  return firstDate === lastDate ? lastDay : `${formatDate(firstDate, 'EEE d')} to ${lastDay}`;
}

function ShoppingProgress({ items, period }: { items: ShoppingItem[]; period: string }): ReactNode {
  const tickedCount = items.filter((item) => item.isTicked).length;
  const isComplete = tickedCount === items.length;
  return (
    <Card gap={spacing.sm}>
      <Row justify="space-between">
        <Text variant="label">
          {isComplete ? 'You have everything' : `${tickedCount} of ${items.length} ticked`}
        </Text>
        <Text variant="caption">{period}</Text>
      </Row>
      <ProgressBar fraction={isComplete ? 1 : tickedCount / items.length} color={colors.green} />
    </Card>
  );
}

export function ShoppingListScreen({ initialWeek }: { initialWeek: PlanWeek }): ReactNode {
  const { store } = useUserSession();
  const { sharing } = useServices();
  const unitSystem = useProfile().units;
  const today = useToday();
  const [week, setWeek] = useState(initialWeek);
  const weekStart = getPlanWeekStart(week, today);
  const weekPlans = useCookablePlans(weekStart);
  const ticks = useDatedRecords('shoppingTicks', { from: weekStart, to: weekStart });

  const logs = useDatedRecords('foodLogs', { from: today, to: today });
  const firstDate = week === 'current' ? today : weekStart;
  const period = formatDateRange(firstDate, addCalendarDays(weekStart, 6));
  const aisles =
    weekPlans && ticks && buildShoppingList({ weekPlans, firstDate, logs, ticks, unitSystem });
  const items = aisles?.flatMap((aisle) => aisle.items) ?? [];

  function toggleItem({ ingredientCode, isTicked, purchase }: ShoppingItem): Promise<void> {
    return store.saveRecord('shoppingTicks', {
      id: buildDatedId(weekStart, ingredientCode),
      weekStart,
      ingredientCode,
      boughtGrams: isTicked ? 0 : purchase.grams,
    });
  }

  const shareButton = (
    <IconButton
      icon="share-outline"
      label="Share list"
      isDisabled={items.every((item) => item.isTicked)}
      onPress={() => sharing.shareText(formatShoppingList(`Shopping for ${period}`, aisles ?? []))}
    />
  );
  return (
    <DetailScreen title="Shopping list" headerAction={shareButton}>
      <WeekSelector value={week} onChange={setWeek} />
      {aisles ? <ShoppingProgress items={items} period={period} /> : <LoadingState />}
      {aisles?.map((aisle) => (
        <Fragment key={aisle.label}>
          <SectionHeader title={aisle.label} />
          <ListCard>
            {aisle.items.map((item) => (
              <ShoppingItemRow
                key={item.ingredientCode}
                item={item}
                onPress={() => toggleItem(item)}
              />
            ))}
          </ListCard>
        </Fragment>
      ))}
    </DetailScreen>
  );
}
