import { parseISO } from 'date-fns/parseISO';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SettingsRow } from '@/components/ui/settings-row';
import { radii } from '@/constants/theme';
import { useColorTokens } from '@/hooks/use-color-tokens';
import type { ClosureResponse } from '@/lib/api/generated';
import { useDirectoryStore } from '@/lib/directory/directory-store';
import { formatNumberName } from '@/lib/directory/display-names';
import { formatDate, formatLongDate, formatShortDate } from '@/lib/format/dates';

type ClosureRowProps = { closure: ClosureResponse; onPress: () => void };

export function ClosureRow({ closure, onPress }: ClosureRowProps) {
  const backgroundColor = useColorTokens().primaryContainer;
  const numbers = useDirectoryStore((state) => state.numbers);
  const firstDate = parseISO(closure.date);
  const dates =
    closure.lastDate === closure.date
      ? formatLongDate(firstDate)
      : `${formatShortDate(firstDate)} – ${formatShortDate(parseISO(closure.lastDate))}`;
  const numberNames = numbers
    .filter((number) => closure.numberIds?.includes(number.id))
    .map(formatNumberName);

  return (
    <SettingsRow
      title={closure.name ?? dates}
      subtitle={[closure.name && dates, numberNames.join(', ')].filter(Boolean).join(' · ')}
      onPress={onPress}
      leading={
        <View aria-hidden style={[styles.dateTile, { backgroundColor }]}>
          <AppText variant="labelSmall" color="accent" allowFontScaling={false}>
            {formatDate(firstDate, 'MMM').slice(0, 3).toUpperCase()}
          </AppText>
          <AppText variant="titleMedium" weight="bold" color="accent" allowFontScaling={false}>
            {firstDate.getDate()}
          </AppText>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  dateTile: {
    alignItems: 'center',
    borderRadius: radii.control,
    height: 40,
    justifyContent: 'center',
    width: 40,
  },
});
