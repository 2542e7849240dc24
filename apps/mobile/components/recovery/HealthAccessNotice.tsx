import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../providers/services-context.ts';
import type { HealthAccess } from '../../providers/services/health-store.ts';
import { spacing } from '../../theme.ts';
import { Button, Column, Notice } from '../ui/index.ts';

/** Explains why linking failed. */
export function HealthAccessNotice({ access }: { access: HealthAccess | null }): ReactNode {
  const { name, openSettings } = useServices().healthStore;
  if (access === null || access === 'granted') return null;

  const isDenied = access === 'denied';
  const message = isDenied
    ? `Fettle wasn’t given access. Allow it in ${name}, then connect again.`
    : `${name} isn’t available on this phone. Install or update it, then connect again.`;
  return (
    <Column gap={spacing.sm} style={styles.notice}>
      <Notice tone="warning" message={message} />
      {isDenied && (
        <Button label={`Open ${name}`} variant="secondary" size="small" onPress={openSettings} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { paddingBottom: spacing.md },
});
