import { useIsFocused } from '@react-navigation/native';
import { debounce } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { addRecentSearch } from '../../stores/recentSearchStore';
import { containsLink, dropIncompleteSyllable, toSearchQuery } from '../../utils/searchText';

const DEBOUNCE_MS = 400;

/**
 * The state of the feed's search. `text` is the input's content, and is never rewritten during
 * typing, which would break Hangul composition. `query` follows it after a pause, or on submit.
 */
export function useSearch() {
  const [isActive, setIsActive] = useState(false);
  const [text, setText] = useState('');
  const [query, setQuery] = useState('');

  const setQueryDebounced = useMemo(() => debounce(setQuery, DEBOUNCE_MS), []);
  useEffect(() => setQueryDebounced.cancel, [setQueryDebounced]);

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
    const submittedQuery = toSearchQuery(submittedText);
    if (submittedQuery && !containsLink(submittedQuery)) addRecentSearch(submittedQuery);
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
