import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '@/constants/theme';
import { useColorTokens } from '@/hooks/use-color-tokens';

import { Divider } from './divider';

type CardListItemProps = {
  children: ReactNode;
  isFirst: boolean;
  isLast: boolean;
  dividerInset?: number;
};

/** Wraps a FlashList row so that consecutive rows look like one card. */
export function CardListItem({ children, isFirst, isLast, dividerInset = 56 }: CardListItemProps) {
  const { surface: backgroundColor, outlineVariant: borderColor } = useColorTokens();

  return (
    <View
      style={[
        styles.item,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor, borderColor },
      ]}
    >
      {!isFirst && <Divider inset={dividerInset} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { borderLeftWidth: 1, borderRightWidth: 1, overflow: 'hidden' },
  first: {
    borderTopLeftRadius: radii.medium,
    borderTopRightRadius: radii.medium,
    borderTopWidth: 1,
  },
  last: {
    borderBottomLeftRadius: radii.medium,
    borderBottomRightRadius: radii.medium,
    borderBottomWidth: 1,
  },
});
