import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Button, type ButtonProps } from '@/components/ui/button';
import { DeleteButton } from '@/components/ui/delete-button';
import { EmptyView } from '@/components/ui/empty-view';
import { QueryScreen } from '@/components/ui/query-screen';
import { RowGroup } from '@/components/ui/row-group';
import { SettingsRow } from '@/components/ui/settings-row';
import type { PasskeyResponse } from '@/lib/api/generated';
import {
  deletePasskeyMutation,
  listPasskeysOptions,
  listPasskeysQueryKey,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { getServices } from '@/lib/device/services';
import { formatRelativeTime, formatShortDate } from '@/lib/format/dates';
import { addPasskey } from '@/lib/session/passkeys';

import { PasswordSheet } from './password-sheet';

type PasskeyRowProps = { passkey: PasskeyResponse };

function PasskeyRow({ passkey }: PasskeyRowProps) {
  const { t } = useTranslation();
  const deletion = useMutation({
    ...deletePasskeyMutation(),
    meta: { invalidates: [listPasskeysQueryKey()] },
  });
  const details = [
    t('account.passkeys.addedOn', { date: formatShortDate(passkey.createdAt) }),
    passkey.lastUsedAt &&
      t('account.passkeys.lastUsed', { time: formatRelativeTime(passkey.lastUsedAt) }),
  ];

  return (
    <SettingsRow
      icon="fingerprint"
      title={passkey.deviceName ?? t('account.passkeys.defaultName')}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={
        <DeleteButton
          question={t('account.passkeys.deletion', { returnObjects: true })}
          isLoading={deletion.isPending}
          onConfirm={() => deletion.mutate({ path: { passkey_id: passkey.id } })}
        />
      }
    />
  );
}

export function PasskeysScreen() {
  const { t } = useTranslation();
  const query = useQuery(listPasskeysOptions());
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isSupported = getServices().passkeyPrompt.isSupported();
  const addAction: ButtonProps = {
    icon: 'plus',
    label: t('account.passkeys.add'),
    isDisabled: !isSupported,
    onPress: () => setIsSheetVisible(true),
  };

  return (
    <QueryScreen
      title={t('account.passkeys.title')}
      query={query}
      errorTitle={t('account.passkeys.loadFailed')}
    >
      {({ items }) => (
        <>
          {!isSupported && (
            <Banner
              tone="warning"
              icon="cellphone-remove"
              title={t('account.passkeys.unsupported')}
            />
          )}
          {items.length === 0 ? (
            <EmptyView
              icon="fingerprint"
              title={t('account.passkeys.emptyTitle')}
              message={t('account.passkeys.explanation')}
              action={addAction}
            />
          ) : (
            <RowGroup dividerInset={0}>
              {items.map((passkey) => (
                <PasskeyRow key={passkey.id} passkey={passkey} />
              ))}
              <Button variant="text" {...addAction} />
            </RowGroup>
          )}
          <PasswordSheet
            title={addAction.label}
            isVisible={isSheetVisible}
            onDismiss={() => setIsSheetVisible(false)}
            onConfirm={(body) => addPasskey(body).then(() => query.refetch())}
          />
        </>
      )}
    </QueryScreen>
  );
}
