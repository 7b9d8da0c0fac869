import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import type { ContactResponse } from '@/lib/api/generated';

import type { Fault } from './fault';
import { useContactPoint } from './use-contact-point';

type SavePointButtonProps = { contact: ContactResponse; fault: Fault };

/** Saves the fault's point to `contact`, or removes it if it is the saved one. */
export function SavePointButton({ contact, fault: { point, address } }: SavePointButtonProps) {
  const { t } = useTranslation();
  const { savedPoint, updatePoint, isUpdating } = useContactPoint(contact.id);
  const isSaved = savedPoint?.lat === point.lat && savedPoint.lng === point.lng;

  return (
    <Button
      variant="text"
      icon={isSaved ? 'map-marker-remove-outline' : 'map-marker-plus-outline'}
      label={t(isSaved ? 'teamMap.point.remove' : 'teamMap.point.save')}
      isLoading={isUpdating}
      onPress={() => updatePoint(isSaved ? null : { ...point, address })}
    />
  );
}
