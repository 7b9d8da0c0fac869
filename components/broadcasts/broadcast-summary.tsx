import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { TemplatePreview } from '@/components/templates/template-preview';
import { Banner } from '@/components/ui/banner';
import { RowGroup } from '@/components/ui/row-group';
import type { BroadcastResponse } from '@/lib/api/generated';

import { BroadcastRow } from './broadcast-row';
import { CountRow } from './count-row';

type BroadcastSummaryProps = { broadcast: BroadcastResponse };

export function BroadcastSummary({ broadcast }: BroadcastSummaryProps) {
  const { t } = useTranslation();
  const { status, errorCode, body, recipientCount, sentCount, skippedCount, failedCount } =
    broadcast;

  return (
    <>
      {errorCode && (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          title={t('broadcasts.details.stopped')}
          message={t(`conversation.failures.${errorCode}`)}
        />
      )}
      <RowGroup dividerInset={0}>
        <BroadcastRow broadcast={broadcast} />
        {status === 'sending' && (
          <View>
            <ProgressBar
              progress={(sentCount + skippedCount + failedCount) / Math.max(recipientCount, 1)}
            />
          </View>
        )}
        {broadcast.startedAt && (
          <CountRow
            counts={[
              { count: sentCount, label: t('broadcasts.results.sent'), tone: 'success' },
              { count: skippedCount, label: t('broadcasts.results.skipped'), tone: 'warning' },
              { count: failedCount, label: t('broadcasts.results.failed'), tone: 'error' },
            ]}
          />
        )}
      </RowGroup>
      <TemplatePreview
        template={{ header: '', body, footer: '', headerMediaKind: broadcast.attachment?.kind }}
        values={{ name: t('broadcasts.form.contactName') }}
      />
    </>
  );
}
