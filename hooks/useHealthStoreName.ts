import { useTranslation } from 'react-i18next';

import { useServices } from './useServices';

/** The name that the phone gives its health store in the app's language. */
export function useHealthStoreName(): string {
  const { t } = useTranslation();
  const { id } = useServices().platform.healthStore;
  return t(`health.storeNames.${id}`);
}
