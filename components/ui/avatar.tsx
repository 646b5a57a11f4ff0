import { memo, type ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

import { RADII, SIZES, SPACING, type ColorPair } from '@/config/theme';
import { useTheme, type Theme } from '@/hooks/use-theme';
import { getColorIndex, getInitials } from '@/utils/avatar';

import { AppText } from './app-text';
import { Circle } from './circle';
import { Icon } from './icon';
import { IconCircle } from './icon-circle';

const INITIALS_SCALE = 0.36;
const MARKER_SIZE = 20;

interface AvatarProps {
  /** Without a name the avatar shows an unknown person. */
  name?: string | null;
  isBusiness?: boolean;
  photoUri?: string | null;
  /** Marks a name that comes from the directory. */
  hasDirectoryMarker?: boolean;
  size?: number;
}

function getAvatarColors(name: AvatarProps['name'], theme: Theme): ColorPair {
  const { palette, colors, avatarColors } = theme;
  const nameColors = name ? avatarColors[getColorIndex(name, avatarColors.length)] : undefined;
  if (nameColors) return nameColors;
  return palette === 'call'
    ? { background: colors.primary, foreground: colors.onPrimary }
    : { background: colors.surface, foreground: colors.textSecondary };
}

export const Avatar = memo(function Avatar({
  name,
  isBusiness = false,
  photoUri,
  hasDirectoryMarker = false,
  size = SIZES.avatar.list,
}: AvatarProps): ReactNode {
  const theme = useTheme();
  const { background, foreground } = getAvatarColors(name, theme);
  const initials = name && !isBusiness ? getInitials(name) : '';

  return (
    <Circle size={size} backgroundColor={background}>
      {initials ? (
        <AppText
          weight={700}
          allowFontScaling={false}
          style={{ color: foreground, fontSize: size * INITIALS_SCALE, lineHeight: size / 2 }}
        >
          {initials}
        </AppText>
      ) : (
        <Icon
          name={isBusiness ? 'storefront-outline' : 'person-outline'}
          size={size / 2}
          style={{ color: foreground }}
        />
      )}
      {/* The photo covers the initials, which stay visible if it fails to load. */}
      {!!photoUri && <Image key={photoUri} source={{ uri: photoUri }} style={styles.photo} />}
      {hasDirectoryMarker && (
        <IconCircle
          icon="book"
          tone="solid"
          size={MARKER_SIZE}
          style={[styles.marker, { borderColor: theme.colors.background }]}
        />
      )}
    </Circle>
  );
});

const styles = StyleSheet.create({
  photo: { position: 'absolute', width: '100%', height: '100%', borderRadius: RADII.pill },
  marker: { position: 'absolute', bottom: -SPACING.xs, end: -SPACING.xs, borderWidth: 2 },
});
