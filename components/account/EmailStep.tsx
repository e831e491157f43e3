import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountErrorText } from '@/hooks/useAccountErrorText';
import type { SignInForm } from '@/hooks/useSignInForm';

import { Button } from '../ui/Button';
import { HeroScreen } from '../ui/HeroScreen';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

export function EmailStep({ form }: { form: SignInForm }): ReactNode {
  const { t } = useTranslation();
  const errorText = useAccountErrorText(form.failure);
  return (
    <HeroScreen
      illustration="lake"
      title={t('account.email.title')}
      footer={
        <Button label={t('account.email.submit')} isBusy={form.isSending} onPress={form.sendCode} />
      }
    >
      <Text color="textSecondary">{t('account.email.message')}</Text>
      <TextField
        label={t('account.email.label')}
        value={form.email}
        errorText={errorText}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        enterKeyHint="send"
        inputMode="email"
        submitBehavior="submit"
        onChangeText={form.changeEmail}
        onSubmitEditing={form.sendCode}
      />
      <Row align="flex-start" gap="sm">
        <Icon name="shield-checkmark-outline" size={18} color="success" />
        <Text variant="caption" color="textMuted">
          {t('account.email.privacyNote')}
        </Text>
      </Row>
    </HeroScreen>
  );
}
