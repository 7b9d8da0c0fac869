import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { ContentTile } from '@/components/attachments/content-tile';
import { FindNearestButton } from '@/components/team-map/find-nearest-button';
import { IconTile } from '@/components/ui/icon-tile';
import { SettingsRow } from '@/components/ui/settings-row';
import type { MessageResponse, SharedLocation } from '@/lib/api/generated';

import { Bubble } from './bubble';
import { BubbleFooter } from './bubble-footer';
import { BubbleInset } from './bubble-inset';
import { openLink } from './text-actions';

function buildMapsAppUrl({ latitude, longitude }: SharedLocation, title: string): string {
  const point = `${latitude},${longitude}`;
  return Platform.OS === 'ios'
    ? `maps:?ll=${point}&q=${encodeURIComponent(title)}`
    : `geo:${point}?q=${point}`;
}

type LocationMessageProps = { message: MessageResponse };

export function LocationMessage({ message }: LocationMessageProps) {
  const { t } = useTranslation();
  const { location } = message;
  if (!location) return null;
  const title = location.name || t('thread.location');
  const coordinates = `${location.latitude.toFixed(5)}, ${location.longitude.toFixed(5)}`;

  return (
    <Bubble message={message} copiedText={message.body || coordinates}>
      <BubbleInset>
        <ContentTile>
          <SettingsRow
            leading={<IconTile icon="map-marker" tone="success" size={40} />}
            title={title}
            subtitle={location.address || coordinates}
            accessibilityHint={t('thread.openMaps')}
            onPress={() => openLink(buildMapsAppUrl(location, title))}
          />
        </ContentTile>
        <FindNearestButton conversationId={message.conversationId} location={location} />
      </BubbleInset>
      <BubbleFooter message={message} />
    </Bubble>
  );
}
