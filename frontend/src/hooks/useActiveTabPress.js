import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** Calls `onPress` when the user taps the tab of the screen that is already showing. */
export function useActiveTabPress(onPress) {
  const navigation = useNavigation();
  const handleTabPress = useEffectEvent(() => {
    if (navigation.isFocused()) onPress();
  });

  useEffect(() => navigation.addListener('tabPress', () => handleTabPress()), [navigation]);
}
