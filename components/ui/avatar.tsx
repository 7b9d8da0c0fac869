import { Image, type ImageSource } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { radii, tones } from '@/constants/theme';
import { useColorTokens } from '@/hooks/use-color-tokens';
import { getInitials } from '@/lib/format/names';
import { getPersonTone } from '@/lib/theme/person-tone';

import { AppText } from './app-text';
import { ChannelBadge, type Channel } from './channel-badge';
import { Icon } from './icon';

const MIN_SIZE_FOR_TWO_INITIALS = 28;

type AvatarProps = {
  /** The id of the user or contact, which selects the tint. */
  personId: string;
  /** Without a name that has letters, the avatar shows a person icon. */
  name?: string | null;
  size?: number;
  /** Covers the initials once it has loaded. */
  photo?: ImageSource;
  channel?: Channel;
};

export function Avatar({ personId, name, size = 40, photo, channel }: AvatarProps) {
  const initials = getInitials(name ?? '');
  const { foreground, container } = tones[initials ? getPersonTone(personId) : 'neutral'];
  const backgroundColor = useColorTokens()[container];
  const fontSize = Math.max(11, Math.round(size / 3));

  return (
    <View aria-hidden style={[styles.circle, { backgroundColor, height: size, width: size }]}>
      {initials ? (
        <AppText
          weight="semibold"
          color={foreground}
          allowFontScaling={false}
          style={{ fontSize, lineHeight: size }}
        >
          {size < MIN_SIZE_FOR_TWO_INITIALS ? [...initials][0] : initials}
        </AppText>
      ) : (
        <Icon name="account" size={size / 2} color={foreground} />
      )}
      {photo && <Image source={photo} recyclingKey={personId} style={styles.photo} />}
      {channel && <ChannelBadge channel={channel} />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', borderRadius: radii.full, justifyContent: 'center' },
  photo: { ...StyleSheet.absoluteFill, borderRadius: radii.full },
});
