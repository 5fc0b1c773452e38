import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getInitials, type Profile } from '@lichthof/domain/accounts/users';
import { MediaImage } from '@/components/media/MediaImage';
import { Text } from '@/components/ui/Text';
import { getTintName } from '@/theme/colors';
import { useTheme } from '@/theme/theme';

interface AvatarProps {
  profile: Pick<Profile, 'id' | 'displayName' | 'avatarKey'>;
  size?: number;
}

export function Avatar({ profile, size = 36 }: AvatarProps): ReactNode {
  const { fill, foreground } = useTheme().tones[getTintName(profile.id)];
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, borderRadius: size / 2, backgroundColor: fill }]}
    >
      <Text
        variant="sectionTitle"
        allowFontScaling={false}
        style={{ color: foreground, fontSize: size * 0.35, lineHeight: size * 0.5 }}
      >
        {getInitials(profile.displayName)}
      </Text>
      {profile.avatarKey !== null && (
        <MediaImage mediaKey={profile.avatarKey} isOverlay style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
