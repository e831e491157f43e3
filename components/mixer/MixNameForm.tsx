import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { findMixNameProblem } from '@/domain/mixes/mixName';
import { useExclusiveMutation } from '@/hooks/useExclusiveMutation';
import { MAX_MIX_NAME_LENGTH } from '@/types/mix';

import { Button } from '../ui/Button';
import { TextField } from '../ui/TextField';

/** In UTF-16 units: room for the longest emoji, and a bound on what can be pasted. */
const MAX_INPUT_LENGTH = 16 * MAX_MIX_NAME_LENGTH;

interface MixNameFormProps {
  initialName: string;
  submitLabel: string;
  onSubmit(name: string): Promise<void>;
}

export function MixNameForm({ initialName, submitLabel, onSubmit }: MixNameFormProps): ReactNode {
  const { t } = useTranslation();
  const [name, setName] = useState(initialName);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const submission = useExclusiveMutation({ mutationFn: onSubmit });
  const problem = findMixNameProblem(name);
  const isProblemShown = problem !== null && (hasSubmitted || problem === 'tooLong');

  function handleSubmit(): void {
    setHasSubmitted(true);
    if (problem === null) submission.mutate(name);
  }

  return (
    <>
      <TextField
        autoFocus
        enterKeyHint="done"
        label={t('mixer.name.label')}
        maxLength={MAX_INPUT_LENGTH}
        value={name}
        errorText={
          isProblemShown ? t(`mixer.name.${problem}`, { maximum: MAX_MIX_NAME_LENGTH }) : undefined
        }
        onChangeText={setName}
        onSubmitEditing={handleSubmit}
      />
      <Button label={submitLabel} isBusy={submission.isPending} onPress={handleSubmit} />
    </>
  );
}
