import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AudioPlayer } from '@/components/attachments/audio-player';
import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { SettingsRow } from '@/components/ui/settings-row';
import type { GreetingResponse } from '@/lib/api/generated';
import { getTelephonyQueryKey } from '@/lib/api/generated/@tanstack/react-query.gen';
import { confirmGreetingRemoval, pickAndUploadGreeting } from '@/lib/calls/greetings';

type GreetingRowProps = { numberId: string; greeting: GreetingResponse | null };

export function GreetingRow({ numberId, greeting }: GreetingRowProps) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const meta = { invalidates: [getTelephonyQueryKey({ path: { number_id: numberId } })] };
  const upload = useMutation({ mutationFn: () => pickAndUploadGreeting(numberId), meta });
  const removal = useMutation({ mutationFn: () => confirmGreetingRemoval(numberId), meta });
  const { attachment, status = 'ready' } = greeting ?? {};
  const source = t(attachment ? 'telephony.greeting.uploaded' : 'telephony.greeting.builtIn');
  const statusText = status === 'ready' ? source : t(`telephony.greeting.${status}`);

  return (
    <>
      <SettingsRow
        icon="voicemail"
        title={t('telephony.greeting.title')}
        subtitle={statusText}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        title={t('telephony.greeting.title')}
        isVisible={isSheetVisible}
        onDismiss={() => setIsSheetVisible(false)}
      >
        <AppText color="onSurfaceVariant">{t('telephony.greeting.hint')}</AppText>
        {(status === 'unreadable' || status === 'too_long') && (
          <Banner
            tone="error"
            icon="file-alert-outline"
            title={statusText}
            message={t('telephony.greeting.unchanged')}
          />
        )}
        {attachment && (
          <Card>
            <AudioPlayer attachment={attachment} />
          </Card>
        )}
        <Button
          icon="upload"
          label={t('telephony.greeting.upload')}
          isLoading={upload.isPending || status === 'pending'}
          onPress={upload.mutate}
        />
        {greeting && (
          <Button
            variant="outlined"
            label={t('telephony.greeting.remove')}
            isLoading={removal.isPending}
            onPress={removal.mutate}
          />
        )}
      </BottomSheet>
    </>
  );
}
