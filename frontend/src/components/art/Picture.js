import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { CategoryTile } from './CategoryTile';

const FADE_DURATION_MS = 150;

/** A square product picture. Shows the tile of `category` when `uri` is missing or fails to load. */
export function Picture({ uri, category, size = 84 }) {
  const { categoryPalettes, radii, isDark } = useTheme();
  const [failedUri, setFailedUri] = useState(null);
  const knownCategory = category in categoryPalettes ? category : 'etc';
  const palette = categoryPalettes[knownCategory];
  const frameStyle = {
    width: size,
    height: size,
    overflow: 'hidden',
    borderRadius: radii.md,
    backgroundColor: isDark ? palette.shade : palette.tint,
  };

  return (
    <View aria-hidden style={frameStyle}>
      {uri && uri !== failedUri ? (
        <Image
          testID="picture-image"
          source={{ uri }}
          accessibilityLabel=""
          transition={FADE_DURATION_MS}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <CategoryTile category={knownCategory} size={size} />
      )}
    </View>
  );
}
