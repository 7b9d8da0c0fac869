import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { ApiError } from '@/lib/api/api-error';
import { getCallSettings, type ContactResponse, type NumberResponse } from '@/lib/api/generated';
import { filterRegisteredNumbers } from '@/lib/calls/availability';
import { startOutgoingCall } from '@/lib/calls/dialling';
import { useDirectoryStore } from '@/lib/directory/directory-store';
import { formatContactName } from '@/lib/directory/display-names';
import { useIsOffline } from '@/lib/realtime/connection-store';

import { CallerIdSheet } from './caller-id-sheet';

async function fetchRegisteredNumbers(): Promise<NumberResponse[]> {
  const { capabilities, numbers } = useDirectoryStore.getState();
  if (capabilities?.calls === false) {
    throw new ApiError('calls_not_configured', 'capabilities.calls is false');
  }
  const registeredNumbers = filterRegisteredNumbers(numbers, (await getCallSettings()).data);
  if (registeredNumbers.length > 0) return registeredNumbers;
  throw new ApiError('sip_not_registered', 'registeredNumberIds is empty');
}

type CallButtonProps = {
  conversationId: string;
  /** The conversation's business number. If another one can call, the user chooses. */
  numberId: string;
  contact: Pick<ContactResponse, 'name' | 'phoneE164'>;
  /** Replaces the icon button with a filled one. */
  label?: string;
  style?: StyleProp<ViewStyle>;
};

/** Renders nothing for a contact without a phone number. */
export function CallButton({ conversationId, numberId, contact, label, style }: CallButtonProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const name = formatContactName(contact);

  function callFromNumber(selectedNumberId: string) {
    void startOutgoingCall({ conversationId, numberId: selectedNumberId }, name);
  }

  const lookup = useMutation({
    mutationFn: fetchRegisteredNumbers,
    onSuccess(numbers) {
      if (numbers.every(({ id }) => id === numberId)) callFromNumber(numberId);
      else setIsSheetVisible(true);
    },
  });
  if (!contact.phoneE164) return null;

  const buttonProps = {
    isDisabled: isOffline,
    isLoading: lookup.isPending,
    onPress: lookup.mutate,
    style,
  };
  return (
    <>
      {label ? (
        <Button {...buttonProps} icon="phone" label={label} isCompact />
      ) : (
        <IconButton
          {...buttonProps}
          icon="phone-outline"
          color="accent"
          accessibilityLabel={t('calls.callContact', { name })}
        />
      )}
      {lookup.data && (
        <CallerIdSheet
          numbers={lookup.data}
          selectedValue={numberId}
          isVisible={isSheetVisible}
          onSelect={callFromNumber}
          onDismiss={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}
