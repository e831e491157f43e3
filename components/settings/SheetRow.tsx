import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { ListRow, type ListRowContent } from '../ui/ListRow';

interface SheetRowProps extends ListRowContent {
  children: ReactNode;
}

/** A row that opens its controls in a sheet. */
export function SheetRow({ children, ...content }: SheetRowProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  return (
    <>
      <ListRow {...content} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <BottomSheet title={content.title} onClose={closeSheet}>
          {children}
          <Button label={t('common.done')} onPress={closeSheet} />
        </BottomSheet>
      )}
    </>
  );
}
