import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const SPRING = { mass: 0.6, damping: 16, stiffness: 380 };
const PRESSED_FADE = 0.15;
const DISABLED_OPACITY = 0.45;

/**
 * A pressable that springs to `pressedScale` and fades a little. Reanimated skips the spring when
 * the system asks for reduced motion.
 */
export function Touchable({ pressedScale = 0.96, disabled, style, ...pressableProps }) {
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: disabled ? DISABLED_OPACITY : 1 - pressProgress.get() * PRESSED_FADE,
    transform: [{ scale: 1 - pressProgress.get() * (1 - pressedScale) }],
  }));

  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      onPressIn={() => pressProgress.set(withSpring(1, SPRING))}
      onPressOut={() => pressProgress.set(withSpring(0, SPRING))}
      style={[style, pressStyle]}
      {...pressableProps}
    />
  );
}
