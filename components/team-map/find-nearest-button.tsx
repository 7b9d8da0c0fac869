import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import type { SharedLocation } from '@/lib/api/generated';
import { useIsFeatureEnabled } from '@/lib/directory/directory-store';

type FindNearestButtonProps = { conversationId: string; location: SharedLocation };

export function FindNearestButton({ conversationId, location }: FindNearestButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEnabled = useIsFeatureEnabled('teamMap');
  if (!isEnabled) return null;
  const point = { lat: location.latitude, lng: location.longitude };
  const fault = { point, address: location.address || location.name };

  return (
    <Button
      variant="tonal"
      icon="account-search-outline"
      isCompact
      label={t('teamMap.findNearest')}
      onPress={() => navigation.navigate('TeamMap', { conversationId, fault })}
    />
  );
}
