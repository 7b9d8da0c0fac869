import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';
import { hasErrorCode, toApiError } from '@/lib/api/api-error';
import { getErrorMessage } from '@/lib/api/error-messages';

import { Banner } from './banner';
import { ErrorView } from './error-view';
import { ListSkeleton } from './list-skeleton';
import { StateView } from './state-view';

type QueryViewProps<Data> = {
  /** The result of useQuery or useInfiniteQuery. */
  query: { data: Data | undefined; error: unknown; isFetching: boolean; refetch: () => unknown };
  /** Names what failed to load, as in "Couldn’t load the agenda". */
  errorTitle: string;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
};

/**
 * The body of a screen that shows one query. Cached data takes precedence over the loading and
 * error states; a failed refetch adds a banner above it.
 */
export function QueryView<Data>({
  query,
  errorTitle,
  skeleton = <ListSkeleton style={styles.gutters} />,
  children,
}: QueryViewProps<Data>) {
  const { t } = useTranslation();
  const { data, error, isFetching, refetch } = query;
  const isOffline = hasErrorCode(error, 'network_error');
  const icon = isOffline ? 'cloud-off-outline' : 'cloud-alert-outline';
  const tone = isOffline ? 'warning' : 'error';

  if (data === undefined) {
    if (!error) return skeleton;
    if (toApiError(error).status === 403) {
      return <StateView icon="lock-outline" tone="warning" title={getErrorMessage(error)} />;
    }
    return (
      <ErrorView
        icon={icon}
        tone={tone}
        title={errorTitle}
        message={getErrorMessage(error)}
        onRetry={refetch}
      />
    );
  }

  return (
    <>
      {error ? (
        <Banner
          tone={tone}
          icon={icon}
          title={t(isOffline ? 'common.offline' : 'common.refreshFailed')}
          message={t('common.outdatedContent')}
          action={{ label: t('common.retry'), isLoading: isFetching, onPress: refetch }}
          style={styles.gutters}
        />
      ) : null}
      {children(data)}
    </>
  );
}

const styles = StyleSheet.create({
  gutters: { marginHorizontal: spacing.large, marginTop: spacing.large },
});
