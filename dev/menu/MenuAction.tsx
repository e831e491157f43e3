import { Button } from '@/components/ui/Button';
import { useState, type ReactNode } from 'react';
import { toast } from 'sonner-native';

interface MenuActionProps {
  label: string;
  onPress(): Promise<unknown>;
}

export function MenuAction({ label, onPress }: MenuActionProps): ReactNode {
  const [isBusy, setIsBusy] = useState(false);

  function handlePress(): void {
    setIsBusy(true);
    onPress()
      .catch((error) => toast.error(String(error)))
      .finally(() => setIsBusy(false));
  }

  return (
    <Button variant="secondary" size="small" label={label} isBusy={isBusy} onPress={handlePress} />
  );
}
