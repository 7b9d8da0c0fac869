import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Touchable } from '@/components/ui/touchable';
import { spacing } from '@/constants/theme';
import { useColorTokens } from '@/hooks/use-color-tokens';
import { playHaptic } from '@/lib/feedback/haptics';

import { KEY_COLUMN_WIDTH, useCircleStyle } from '../round-button';

const KEYS = [...'123456789*0#'];
const KEY_CAPTIONS = [' ', 'ABC', 'DEF', 'GHI', 'JKL', 'MNO', 'PQRS', 'TUV', 'WXYZ', '', '+', ''];

type KeyGridProps = { onPressKey: (key: string) => void; onLongPressZero?: () => void };

export function KeyGrid({ onPressKey, onLongPressZero }: KeyGridProps) {
  const { surface: backgroundColor, outlineVariant: borderColor } = useColorTokens();
  const circleStyle = useCircleStyle();

  return (
    <View style={styles.grid}>
      {KEYS.map((key, index) => (
        <View key={key} style={styles.column}>
          <Touchable
            aria-label={key}
            onPress={() => {
              playHaptic('selection');
              onPressKey(key);
            }}
            onLongPress={key === '0' ? onLongPressZero : undefined}
            style={[circleStyle, styles.key, { backgroundColor, borderColor }]}
          >
            <AppText variant="displaySmall" weight="medium" allowFontScaling={false}>
              {key}
            </AppText>
            {KEY_CAPTIONS[index] ? (
              <AppText
                variant="labelSmall"
                color="onSurfaceSubtle"
                allowFontScaling={false}
                style={styles.caption}
              >
                {KEY_CAPTIONS[index]}
              </AppText>
            ) : null}
          </Touchable>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.medium,
    width: 3 * KEY_COLUMN_WIDTH,
  },
  column: { alignItems: 'center', width: KEY_COLUMN_WIDTH },
  key: { borderWidth: 1 },
  caption: { marginTop: -spacing.xsmall },
});
