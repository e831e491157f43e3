import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountErrorText } from '@/hooks/useAccountErrorText';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import type { SignInForm } from '@/hooks/useSignInForm';
import { SIGN_IN_CODE_LENGTH } from '@/services/account/signInCode';

import { CodeField } from './CodeField';
import { ResendCodeButton } from './ResendCodeButton';
import { Button } from '../ui/Button';
import { HeroScreen } from '../ui/HeroScreen';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

export function CodeStep({ form }: { form: SignInForm }): ReactNode {
  const { t } = useTranslation();
  const errorText = useAccountErrorText(form.failure);
  useHardwareBack(() => {
    form.returnToEmailStep();
    return true;
  });

  return (
    <HeroScreen
      illustration="lake"
      title={t('account.code.title')}
      footer={
        <Button
          label={t('account.signIn')}
          isDisabled={form.code.length < SIGN_IN_CODE_LENGTH}
          isBusy={form.isVerifying}
          onPress={form.submitCode}
        />
      }
    >
      <Text color="textSecondary">{t('account.code.message', { email: form.email.trim() })}</Text>
      <CodeField code={form.code} errorText={errorText} onChangeText={form.changeCode} />
      <Row wrap justify="space-between" gap="sm">
        <ResendCodeButton
          allowedAt={form.resendAllowedAt}
          isBusy={form.isSending}
          onPress={form.sendCode}
        />
        <TextButton label={t('account.code.changeEmail')} onPress={form.returnToEmailStep} />
      </Row>
    </HeroScreen>
  );
}
