import { wishStrings } from '../../constants/strings/wishes';
import { useIsWished, useWishToggle } from '../../hooks/useWishes';
import { playHapticTick } from '../../services/haptics';
import { runAsUser } from '../../services/signInPrompt';
import { IconButton } from '../controls/IconButton';

/** The heart of the deal or product `id`. `isSaved` is its state on the server. */
export function WishToggle({ kind, id, isSaved, isOnBand, ...buttonProps }) {
  const [isWished, setIsWished] = useWishToggle({ kind, id, isSaved });
  const color = isWished ? 'accent' : 'text';

  function toggleWish() {
    playHapticTick();
    setIsWished(!isWished);
  }

  return (
    <IconButton
      icon={isWished ? 'heart' : 'heart-outline'}
      color={isOnBand ? 'onBand' : color}
      label={isWished ? wishStrings.remove : wishStrings.add}
      onPress={() => runAsUser(toggleWish)}
      {...buttonProps}
    />
  );
}

/** A `WishToggle` that loads its own state. */
export function WishButton({ id, ...toggleProps }) {
  return <WishToggle id={id} isSaved={useIsWished(id)} {...toggleProps} />;
}
