import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useServices } from '../../providers/services-context.ts';
import { Button, Row } from '../ui/index.ts';

const POLICIES = [
  { label: 'Terms of use', path: '/terms' },
  { label: 'Privacy', path: '/privacy' },
];

/** Opens the server's pages, because Settings needs an account. */
export function PolicyLinks(): ReactNode {
  const { apiUrl } = useServices();
  return (
    <Row justify="center">
      {POLICIES.map(({ label, path }) => (
        <Button
          key={path}
          label={label}
          variant="text"
          size="small"
          onPress={() => Linking.openURL(apiUrl + path)}
        />
      ))}
    </Row>
  );
}
