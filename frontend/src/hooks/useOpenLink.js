import { useNavigation } from '@react-navigation/native';

/** Returns `openLink(url, title)`, which opens a web address in the in-app browser. */
export function useOpenLink() {
  const navigation = useNavigation();
  return (url, title) => navigation.navigate('Browser', { url, title });
}
