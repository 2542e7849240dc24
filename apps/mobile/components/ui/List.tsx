import { Children, Fragment, isValidElement, type ReactNode, useRef } from 'react';
import { type GestureResponderEvent, StyleSheet, Switch } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction.ts';
import { useTapFilter } from '../../providers/tap-context.ts';
import { useToasts } from '../../providers/toast-context.ts';
import { colors, spacing } from '../../theme.ts';
import { Card } from './Card.tsx';
import { Icon } from './Icon.tsx';
import { Column, Divider, Row } from './Layout.tsx';
import { Text } from './Text.tsx';
import { Touchable } from './Touchable.tsx';

/** A card with a divider between its children. Use `FlatList` for an unbounded list. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card gap={0} style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

interface ListRowProps {
  title: string;
  description?: ReactNode;
  leading?: ReactNode;
  /** Must not contain a control if the row has `onPress`. */
  trailing?: ReactNode;
  /** Makes the row a button and adds a chevron. */
  onPress?: () => unknown;
}

export function ListRow({
  title,
  description,
  leading,
  trailing,
  onPress,
}: ListRowProps): ReactNode {
  const content = (
    <Row gap={spacing.md} style={styles.row}>
      {leading}
      <Column flex={1} gap={1}>
        <Text variant="label">{title}</Text>
        {description !== undefined && <Text variant="caption">{description}</Text>}
      </Column>
      {trailing}
      {onPress && <Icon name="chevron-forward" size={18} color={colors.mutedText} />}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

export interface SwitchRowProps extends Omit<ListRowProps, 'trailing' | 'onPress'> {
  value: boolean;
  onChange: (value: boolean) => unknown;
  isDisabled?: boolean;
}

export function SwitchRow({ value, onChange, isDisabled, ...rowProps }: SwitchRowProps): ReactNode {
  const { runAction } = useAsyncAction(onChange);
  const { hideError } = useToasts();
  const acceptTap = useTapFilter();
  // The change event of a switch has no position, so the touch before it is tested.
  const isTouchRejectedRef = useRef(false);

  function handleTouchStart(event: GestureResponderEvent): void {
    isTouchRejectedRef.current = !acceptTap(event);
  }

  function handleValueChange(nextValue: boolean): void {
    const isTouchRejected = isTouchRejectedRef.current;
    isTouchRejectedRef.current = false;
    if (isTouchRejected) return;
    hideError();
    runAction(nextValue);
  }

  const toggle = (
    <Switch
      aria-label={rowProps.title}
      value={value}
      onTouchStart={handleTouchStart}
      onValueChange={handleValueChange}
      disabled={isDisabled}
      hitSlop={spacing.md}
      trackColor={{ false: colors.border, true: colors.action }}
      thumbColor={colors.text}
      ios_backgroundColor={colors.border}
      style={styles.toggle}
    />
  );
  return <ListRow {...rowProps} trailing={toggle} />;
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  row: { minHeight: 60, paddingVertical: 10 },
  toggle: { alignSelf: 'center' },
});
