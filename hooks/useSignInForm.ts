import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { SECOND_MS } from '@/domain/time/units';
import { extractSignInCode, SIGN_IN_CODE_LENGTH } from '@/services/account/signInCode';
import type { ApiFailure } from '@/services/api/apiClient';
import type { Timestamp } from '@/types/time';

import { useExclusiveMutation } from './useExclusiveMutation';
import { useGoBack } from './useGoBack';
import { useServices } from './useServices';

const RESEND_DELAY_SEC = 30;
const REJECTED_CODE_FAILURES: ApiFailure['code'][] = [
  'wrongCode',
  'expiredCode',
  'tooManyAttempts',
];

export interface SignInForm {
  step: 'email' | 'code';
  email: string;
  code: string;
  failure: ApiFailure | null;
  resendAllowedAt: Timestamp;
  isSending: boolean;
  isVerifying: boolean;
  changeEmail(email: string): void;
  /** Submits the code once it is complete. */
  changeCode(text: string): void;
  sendCode(): void;
  submitCode(): void;
  returnToEmailStep(): void;
}

/** Leaves the screen once the user is signed in. */
export function useSignInForm(): SignInForm {
  const { t } = useTranslation();
  const { account, platform } = useServices();
  const goBack = useGoBack();
  const [step, setStep] = useState<SignInForm['step']>('email');
  const [email, setEmail] = useState('');
  const [code, setCode] = useState('');
  const [failure, setFailure] = useState<ApiFailure | null>(null);
  const [resendAllowedAt, setResendAllowedAt] = useState(0);

  function delayResend(delaySec: number): void {
    setResendAllowedAt(platform.clock.getTime() + delaySec * SECOND_MS);
  }

  const request = useExclusiveMutation({
    mutationFn: () => account.requestCode(email),
    onSuccess(result) {
      setFailure(result.isOk ? null : result);
      delayResend(result.isOk ? RESEND_DELAY_SEC : (result.retryAfterSec ?? 0));
      if (!result.isOk) return;
      if (step === 'code') toast.success(t('account.code.resent'));
      setCode('');
      setStep('code');
    },
  });

  const verification = useExclusiveMutation({
    mutationFn: (submittedCode: string) => account.verifyCode(email, submittedCode),
    onSuccess(result) {
      if (result.isOk) return goBack();
      setFailure(result);
      if (REJECTED_CODE_FAILURES.includes(result.code)) setCode('');
    },
  });

  return {
    step,
    email,
    code,
    failure,
    resendAllowedAt,
    isSending: request.isPending,
    isVerifying: verification.isPending,
    changeEmail(nextEmail) {
      if (request.isPending) return;
      setEmail(nextEmail);
      setFailure(null);
    },
    changeCode(text) {
      const nextCode = extractSignInCode(text, code);
      if (verification.isPending || nextCode === code) return;
      setCode(nextCode);
      setFailure(null);
      if (nextCode.length === SIGN_IN_CODE_LENGTH) verification.mutate(nextCode);
    },
    sendCode: () => request.mutate(),
    submitCode: () => verification.mutate(code),
    returnToEmailStep() {
      setStep('email');
      setFailure(null);
    },
  };
}
