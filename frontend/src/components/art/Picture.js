import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../../hooks/useTheme';
import { CategoryTile } from './CategoryTile';

const FADE_DURATION_MS = 150;

/** The square picture of a deal or product. When `item.imageUrl` is missing or fails, draws a tile. */
export function Picture({ item, size }) {
  const styles = useStyles();
  const [failedUri, setFailedUri] = useState(null);
  const uri = item.imageUrl;

  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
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
        <CategoryTile item={item} size={size} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  frame: { overflow: 'hidden', borderRadius: radii.md, backgroundColor: colors.mutedTint },
}));
