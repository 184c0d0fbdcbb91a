import { useIsFocused, useNavigation } from '@react-navigation/native';
import { debounce } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { addRecentSearch } from '../../stores/recentSearchStore';
import { containsLink, dropIncompleteSyllable, toSearchQuery } from '../../utils/searchText';

const DEBOUNCE_MS = 400;

function saveRecentQuery(query) {
  if (query && !containsLink(query)) addRecentSearch(query);
}

/**
 * The state of the feed's search. `text` is the input's content, and is never rewritten during
 * typing, which would break Hangul composition. `query` follows it after a pause, or on submit.
 */
export function useSearch() {
  const navigation = useNavigation();
  const [isActive, setIsActive] = useState(false);
  const [text, setText] = useState('');
  const [query, setQuery] = useState('');

  const setQueryDebounced = useMemo(() => debounce(setQuery, DEBOUNCE_MS), []);
  useEffect(() => setQueryDebounced.cancel, [setQueryDebounced]);

  // Opening a result shows that the search was useful, even if it was never submitted.
  useEffect(
    () => navigation.addListener('blur', () => saveRecentQuery(query)),
    [navigation, query],
  );

  function changeText(nextText) {
    setText(nextText);
    setQueryDebounced(toSearchQuery(dropIncompleteSyllable(nextText)));
  }

  function applyText(nextText) {
    setQueryDebounced.cancel();
    setText(nextText);
    setQuery(toSearchQuery(nextText));
  }

  function submit(submittedText) {
    saveRecentQuery(toSearchQuery(submittedText));
    applyText(submittedText);
    Keyboard.dismiss();
  }

  function cancel() {
    applyText('');
    setIsActive(false);
    Keyboard.dismiss();
  }

  useHardwareBack(useIsFocused() && isActive, cancel);

  return {
    isActive,
    text,
    query,
    changeText,
    submit,
    cancel,
    activate: () => setIsActive(true),
    clear: () => applyText(''),
  };
}
