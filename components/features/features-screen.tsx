import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { QueryScreen } from '@/components/ui/query-screen';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { SettingsRow, type RowContentProps } from '@/components/ui/settings-row';
import { SwitchRow } from '@/components/ui/switch-row';
import { Tag } from '@/components/ui/tag';
import { useIsAdmin } from '@/hooks/use-is-admin';
import type { FeatureResponse } from '@/lib/api/generated';
import {
  listFeaturesOptions,
  listFeaturesQueryKey,
  setFeatureMutation,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { invalidateQueries } from '@/lib/realtime/query-invalidation';

const FEATURE_ICONS = { teamMap: 'map-outline', aiQuotes: 'creation' } as const;

type FeatureRowProps = { feature: FeatureResponse };

function FeatureRow({ feature: { key, enabled } }: FeatureRowProps) {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const update = useMutation({
    ...setFeatureMutation(),
    scope: { id: key },
    onSuccess: () => invalidateQueries({ queryKey: listFeaturesQueryKey() }),
  });
  const content: RowContentProps = {
    icon: FEATURE_ICONS[key],
    title: t(`features.${key}.title`),
    subtitle: t(`features.${key}.description`),
  };

  if (!isAdmin) {
    const label = t(enabled ? 'common.on' : 'common.off');
    return (
      <SettingsRow
        {...content}
        trailing={<Tag label={label} tone={enabled ? 'success' : 'neutral'} />}
      />
    );
  }
  return (
    <SwitchRow
      {...content}
      isOn={update.isPending ? update.variables.body.enabled : enabled}
      onChange={(isOn) => update.mutate({ path: { key }, body: { enabled: isOn } })}
    />
  );
}

export function FeaturesScreen() {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const query = useQuery(listFeaturesOptions());

  return (
    <QueryScreen title={t('features.title')} query={query} errorTitle={t('features.loadFailed')}>
      {({ items }) => (
        <>
          {!isAdmin && (
            <Banner tone="neutral" icon="lock-outline" title={t('errors.admin_required')} />
          )}
          <Section title={t('features.heading')} footnote={t('features.footnote')}>
            <RowGroup>
              {items.map((feature) => (
                <FeatureRow key={feature.key} feature={feature} />
              ))}
            </RowGroup>
          </Section>
        </>
      )}
    </QueryScreen>
  );
}
