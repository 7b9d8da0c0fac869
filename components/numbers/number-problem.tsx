import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import type { NumberErrorCode, NumberResponse } from '@/lib/api/generated';
import {
  listNumbersQueryKey,
  reconnectNumberMutation,
} from '@/lib/api/generated/@tanstack/react-query.gen';

import { CredentialSheet, type NumberCredential } from './credential-sheet';

const CREDENTIALS_BY_PROBLEM: Partial<
  Record<NumberErrorCode | 'unlinked' | 'incomplete', NumberCredential>
> = {
  access_token_invalid: 'accessToken',
  permission_missing: 'accessToken',
  unlinked: 'accessToken',
  not_registered: 'pin',
  pin_incorrect: 'pin',
};

type NumberProblemProps = { number: NumberResponse };

/** Explains why `number` is not active, and offers the action that can fix it. */
export function NumberProblem({ number: { id, status, errorCode } }: NumberProblemProps) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const retry = useMutation({
    ...reconnectNumberMutation(),
    meta: { invalidates: [listNumbersQueryKey()] },
  });
  const problem = errorCode ?? (status === 'unlinked' ? status : 'incomplete');
  const credential = CREDENTIALS_BY_PROBLEM[problem];

  return (
    <>
      <Banner
        tone={status === 'error' ? 'error' : 'warning'}
        icon="alert-circle-outline"
        title={t('numbers.problem')}
        message={t(`numbers.errors.${problem}`)}
      />
      {credential ? (
        <>
          <Button
            label={t(`numbers.${credential}.action`)}
            onPress={() => setIsSheetVisible(true)}
          />
          <CredentialSheet
            numberId={id}
            credential={credential}
            isVisible={isSheetVisible}
            onDismiss={() => setIsSheetVisible(false)}
          />
        </>
      ) : (
        <Button
          label={t('common.tryAgain')}
          isLoading={retry.isPending}
          onPress={() => retry.mutate({ path: { number_id: id }, body: {} })}
        />
      )}
    </>
  );
}
