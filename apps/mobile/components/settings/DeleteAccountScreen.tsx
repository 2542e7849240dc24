import {
  DELETION_CONFIRMATION_WORD,
  DELETION_CONSEQUENCES,
  isDeletionConfirmed,
} from '@fettle/domain/auth';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useAuthController, useUserSession } from '../../providers/auth-context.ts';
import { colors } from '../../theme.ts';
import { Button, Card, DetailScreen, Icon, Row, Text, TextInput } from '../ui/index.ts';

export function DeleteAccountScreen(): ReactNode {
  const { api } = useUserSession();
  const authController = useAuthController();
  const [typedText, setTypedText] = useState('');

  async function deleteAccount(): Promise<void> {
    await api.sendRequest('DELETE', '/account');
    await authController.signOut('accountDeleted');
  }

  return (
    <DetailScreen
      title="Delete account"
      footer={
        <Button
          label="Delete my account"
          variant="destructive"
          isDisabled={!isDeletionConfirmed(typedText)}
          onPress={deleteAccount}
        />
      }
    >
      <Card tint={colors.red}>
        <Text variant="heading">This can’t be undone</Text>
        {DELETION_CONSEQUENCES.map((text) => (
          <Row key={text} align="flex-start">
            <Icon name="close-circle" color={colors.red} />
            <Text>{text}</Text>
          </Row>
        ))}
      </Card>
      <Button
        label="Export your data first"
        icon="download-outline"
        variant="outlined"
        size="medium"
        onPress={() => router.navigate('/settings/export')}
      />
      <TextInput
        label={`Type ${DELETION_CONFIRMATION_WORD} to confirm`}
        autoCapitalize="characters"
        autoCorrect={false}
        value={typedText}
        onChangeText={setTypedText}
      />
    </DetailScreen>
  );
}
