import { wishStrings } from '../../constants/strings/wishes';
import { useWishToggle } from '../../hooks/useWishes';
import { playHapticTick } from '../../services/haptics';
import { runAsUser } from '../../services/signInPrompt';
import { IconButton } from '../controls/IconButton';

/** The heart of the deal or product `id`. `kind` is 'deal' or 'product'. */
export function WishButton({ kind, id, isOnBand, isBoxed }) {
  const [isWished, setIsWished] = useWishToggle({ kind, id });
  const color = isWished ? 'accent' : 'text';

  function toggleWish() {
    playHapticTick();
    setIsWished(!isWished);
  }

  return (
    <IconButton
      isBoxed={isBoxed}
      icon={isWished ? 'heart' : 'heart-outline'}
      color={isOnBand ? 'onBand' : color}
      label={isWished ? wishStrings.remove : wishStrings.add}
      onPress={() => runAsUser(toggleWish)}
    />
  );
}
