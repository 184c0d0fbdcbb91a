import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../../hooks/useTheme';
import { CategoryTile } from './CategoryTile';

const FADE_DURATION_MS = 150;

/** A square product picture. When `uri` is missing or fails, draws a tile for `category` and `name`. */
export function Picture({ uri, category, name, size = 84 }) {
  const styles = useStyles();
  const [failedUri, setFailedUri] = useState(null);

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
        <CategoryTile category={category} name={name} size={size} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  frame: { overflow: 'hidden', borderRadius: radii.md, backgroundColor: colors.mutedTint },
}));
