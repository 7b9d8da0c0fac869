import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Touchable } from '@/components/ui/touchable';
import { spacing } from '@/constants/theme';
import type { NumberResponse } from '@/lib/api/generated';
import { formatNumberLabel } from '@/lib/directory/display-names';

import { CallerIdSheet } from '../caller-id-sheet';

type CallerIdFieldProps = {
  numbers: NumberResponse[];
  selectedNumber: NumberResponse;
  onSelect: (numberId: string) => void;
};

export function CallerIdField({ numbers, selectedNumber, onSelect }: CallerIdFieldProps) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <View style={styles.field}>
      <Card padding="none">
        <Touchable onPress={() => setIsSheetVisible(true)} style={styles.row}>
          <IconTile icon="office-building-outline" size={40} />
          <View style={styles.texts}>
            <AppText variant="labelMedium" color="onSurfaceSubtle">
              {t('calls.keypad.from')}
            </AppText>
            <AppText variant="titleMedium">{formatNumberLabel(selectedNumber)}</AppText>
          </View>
          <Icon name="unfold-more-horizontal" />
        </Touchable>
      </Card>
      <AppText variant="labelMedium" color="onSurfaceSubtle" isCentered>
        {t('calls.keypad.fromHint')}
      </AppText>
      <CallerIdSheet
        numbers={numbers}
        selectedValue={selectedNumber.id}
        isVisible={isSheetVisible}
        onSelect={onSelect}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.small },
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.medium,
    padding: spacing.regular,
  },
  texts: { flex: 1 },
});
