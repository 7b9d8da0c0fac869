import { ErrorView } from '@/components/ui/error-view';
import type { StoreLoader } from '@/hooks/use-store-loader';
import { getErrorMessage } from '@/lib/api/error-messages';

type LoadErrorViewProps = { title: string; loader: StoreLoader };

export function LoadErrorView({ title, loader }: LoadErrorViewProps) {
  return (
    <ErrorView
      title={title}
      message={getErrorMessage(loader.error)}
      isRetrying={loader.isReloading}
      onRetry={loader.reload}
    />
  );
}
