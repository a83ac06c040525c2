import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { usePhotoUri } from '../api/photos';
import { useServices } from '../context/ServicesContext';
import { fonts, useTheme } from '../theme';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  /** A photo_url or logo_url from the API. */
  imagePath?: string;
  size?: number;
  /** People are round; companies are rounded squares. */
  shape?: 'round' | 'square';
}

/** Shows the image, or initials on a colour derived from the name. */
export function Avatar({
  name,
  imagePath,
  size = 44,
  shape = 'round',
}: AvatarProps) {
  const { apiUrl } = useServices();
  const { avatarColors } = useTheme();
  const isPerson = shape === 'round';
  const photoUri = usePhotoUri(isPerson ? imagePath : undefined);
  const uri = isPerson ? photoUri : imagePath && apiUrl + imagePath;
  const [failedUri, setFailedUri] = useState<string>();
  const { fill, text } = avatarColors[hashText(name) % avatarColors.length];
  const frame = {
    width: size,
    height: size,
    borderRadius: size * (isPerson ? 0.5 : 0.27),
    backgroundColor: fill,
  };

  return (
    <View aria-hidden style={[styles.avatar, frame]}>
      {uri && uri !== failedUri ? (
        <Image
          source={{ uri }}
          style={frame}
          onError={() => setFailedUri(uri)}
        />
      ) : (
        <Text
          allowFontScaling={false}
          style={[
            styles.initials,
            { color: text, fontSize: size * 0.35, lineHeight: size * 0.56 },
          ]}
        >
          {getInitials(name)}
        </Text>
      )}
    </View>
  );
}

function getInitials(name: string): string {
  const firstLetters = name
    .split(' ')
    .flatMap(word => word.match(/\p{L}/u) ?? []);
  return firstLetters.slice(0, 2).join('').toUpperCase();
}

function hashText(text: string): number {
  return [...text].reduce(
    (hash, character) => (hash * 31 + character.charCodeAt(0)) % 9973,
    0,
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  initials: { fontFamily: fonts.semiBold },
});
