import { useTranslation } from 'react-i18next';

import { EmptyView } from '@/components/ui/empty-view';
import { RowGroup } from '@/components/ui/row-group';
import { SettingsRow } from '@/components/ui/settings-row';
import { Tag } from '@/components/ui/tag';
import type { AddressMatch } from '@/lib/api/generated';

import type { Fault } from './fault';

const SOURCE_ICONS = {
  contact: 'home-account',
  sharedLocation: 'whatsapp',
  postalCode: 'map-marker-radius-outline',
} as const;

export type AddressMatchesProps = {
  matches: AddressMatch[];
  onSelect: (fault: Fault) => void;
  /** Undefined if no map is available. */
  onShowMap: (() => void) | undefined;
};

export function AddressMatches({ matches, onSelect, onShowMap }: AddressMatchesProps) {
  const { t } = useTranslation();

  if (matches.length === 0) {
    return (
      <EmptyView
        icon="map-marker-question-outline"
        title={t('teamMap.search.noMatch')}
        message={t(onShowMap ? 'teamMap.search.tapInstead' : 'teamMap.search.tryPostalCode')}
        action={onShowMap && { label: t('teamMap.search.chooseOnMap'), onPress: onShowMap }}
      />
    );
  }
  return (
    <RowGroup>
      {matches.map(({ source, label, contactName, lat, lng, isApproximate }) => (
        <SettingsRow
          key={`${lat},${lng}`}
          icon={SOURCE_ICONS[source]}
          title={label}
          subtitle={[contactName, t(`teamMap.sources.${source}`)].filter(Boolean).join(' · ')}
          trailing={isApproximate && <Tag label={t('teamMap.approximate')} tone="warning" />}
          hasChevron={false}
          onPress={() => onSelect({ point: { lat, lng }, address: label, isApproximate })}
        />
      ))}
    </RowGroup>
  );
}
