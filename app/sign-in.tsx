import type { ReactNode } from 'react';

import { CodeStep } from '@/components/account/CodeStep';
import { EmailStep } from '@/components/account/EmailStep';
import { useSignInForm } from '@/hooks/useSignInForm';

export default function SignInScreen(): ReactNode {
  const form = useSignInForm();
  return form.step === 'email' ? <EmailStep form={form} /> : <CodeStep form={form} />;
}
