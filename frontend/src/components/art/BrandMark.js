import { Image } from 'expo-image';

const CORNER_RATIO = 0.26;

export function BrandMark({ size = 64 }) {
  return (
    <Image
      source={require('../../../assets/icon.png')}
      accessibilityLabel=""
      style={{ width: size, height: size, borderRadius: size * CORNER_RATIO }}
    />
  );
}
