import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { dismissDialog, useDialogStore } from '@/lib/feedback/dialogs';

import { Button } from './button';
import { Dialog } from './dialog';

/** Renders the dialog that confirmAction or requestChoice opened. */
export function DialogHost() {
  const request = useDialogStore((state) => state.request);
  if (!request) return null;
  const { choices, resolve, ...content } = request;

  return (
    <Dialog {...content} onDismiss={dismissDialog}>
      <View style={styles.choices}>
        {choices.map(({ label, isDestructive }, index) => (
          <Button
            key={label}
            label={label}
            variant={index === 0 ? 'filled' : 'outlined'}
            color={isDestructive ? 'error' : undefined}
            isCompact
            onPress={() => resolve(index)}
            style={index === 0 ? styles.firstChoice : styles.otherChoice}
          />
        ))}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  firstChoice: { width: '100%' },
  otherChoice: { flexGrow: 1, maxWidth: '100%' },
});
