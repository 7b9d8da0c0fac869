import { StyleSheet, View } from 'react-native';

import { AppText } from './app-text';

type HeaderTitleProps = { title: string; subtitle?: string };

export function HeaderTitle({ title, subtitle }: HeaderTitleProps) {
  return (
    <View style={styles.container}>
      <AppText role="heading" variant="titleLarge" numberOfLines={1}>
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="labelMedium" color="onSurfaceSubtle" numberOfLines={1}>
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
