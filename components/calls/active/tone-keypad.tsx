import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { spacing } from '@/constants/theme';
import { sendTones } from '@/lib/calls/call-controls';

import { KeyGrid } from '../keypad/key-grid';

type ToneKeypadProps = { callId: string; onHide: () => void };

export function ToneKeypad({ callId, onHide }: ToneKeypadProps) {
  const { t } = useTranslation();
  const [sentTones, setSentTones] = useState('');

  function sendKey(key: string) {
    setSentTones((tones) => tones + key);
    sendTones(callId, key);
  }

  return (
    <View style={styles.keypad}>
      <AppText variant="titleLarge" isCentered isTabular numberOfLines={1} ellipsizeMode="head">
        {sentTones || ' '}
      </AppText>
      <KeyGrid onPressKey={sendKey} />
      <Button variant="text" label={t('calls.active.hideKeypad')} onPress={onHide} />
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { gap: spacing.small },
});
