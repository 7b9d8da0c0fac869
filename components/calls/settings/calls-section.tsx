import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/ui/error-banner';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { SettingsRow } from '@/components/ui/settings-row';
import { SwitchRow } from '@/components/ui/switch-row';
import { requestTestRing, updateCallSettings } from '@/lib/api/generated';
import {
  getCallSettingsOptions,
  getCallSettingsQueryKey,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { useIsCallGatewayMissing } from '@/lib/calls/availability';
import { requestCallPermission } from '@/lib/calls/permissions';
import { showToast } from '@/lib/feedback/toasts';
import { i18n } from '@/lib/i18n';
import { useIsOffline } from '@/lib/realtime/connection-store';

import { CallPermissionBanner } from '../call-permission-banner';

async function startRingTest(): Promise<void> {
  if (!(await requestCallPermission())) return;
  const { hasPush, delaySec: seconds } = (await requestTestRing()).data;
  const messageKey = hasPush ? 'calls.test.scheduled' : 'calls.test.scheduledWithoutPush';
  showToast(i18n.t(messageKey, { seconds }), { type: 'info' });
}

/** The user's own call settings, on the More tab. */
export function CallsSection() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const isGatewayMissing = useIsCallGatewayMissing();
  const isUnavailable = isOffline || isGatewayMissing;
  const settings = useQuery({ ...getCallSettingsOptions(), enabled: !isGatewayMissing });
  const ringTest = useMutation({ mutationFn: startRingTest });
  const saving = useMutation({
    mutationFn: (isReceivingCalls: boolean) => updateCallSettings({ body: { isReceivingCalls } }),
    onSuccess({ data }) {
      queryClient.setQueryData(getCallSettingsQueryKey(), data);
      if (data.isReceivingCalls) void requestCallPermission();
    },
  });

  return (
    <Section
      title={t('calls.title')}
      footnote={isGatewayMissing ? t('errors.calls_not_configured') : undefined}
    >
      <CallPermissionBanner />
      {!isUnavailable && !settings.data && (
        <ErrorBanner
          title={t('telephony.loadFailed')}
          error={settings.error}
          onRetry={settings.refetch}
        />
      )}
      <RowGroup>
        <SwitchRow
          icon="phone-incoming-outline"
          tone="success"
          title={t('calls.receive.title')}
          subtitle={t('calls.receive.hint')}
          isOn={saving.isPending ? saving.variables : Boolean(settings.data?.isReceivingCalls)}
          isDisabled={isUnavailable || !settings.data}
          onChange={(isOn) => saving.mutate(isOn)}
        />
        <SettingsRow
          icon="phone-ring-outline"
          title={t('calls.test.title')}
          subtitle={t('calls.test.hint')}
          hasChevron={false}
          isDisabled={isUnavailable || ringTest.isPending}
          onPress={() => ringTest.mutate()}
        />
      </RowGroup>
    </Section>
  );
}
