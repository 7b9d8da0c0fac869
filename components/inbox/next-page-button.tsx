import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import type { StoreLoader } from '@/hooks/use-store-loader';

type NextPageButtonProps = { label: string; loader: StoreLoader };

/** Ends a list that has more pages. Scrolling loads them; this shows progress and offers a retry. */
export function NextPageButton({ label, loader }: NextPageButtonProps) {
  const { t } = useTranslation();
  const hasFailed = loader.error && !loader.isReloading;

  return (
    <Button
      variant="text"
      label={hasFailed ? t('inbox.nextPageFailed') : label}
      isLoading={loader.isReloading}
      onPress={loader.reload}
    />
  );
}
