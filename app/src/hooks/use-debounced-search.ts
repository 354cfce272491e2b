import { useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

export const SEARCH_DEBOUNCE_MS = 200;

interface DebouncedSearch {
  value: string;
  onChange: (value: string) => void;
  /** Calls a pending `onSearch` now. */
  flush: () => void;
}

/**
 * Holds a search box's text, and passes it trimmed to `onSearch` when typing pauses or the box is cleared.
 * Call it in a component that renders only the box, so that a keystroke doesn't re-render the results.
 */
export function useDebouncedSearch(onSearch: (q: string) => void): DebouncedSearch {
  const [value, setValue] = useState('');
  const scheduleSearch = useDebouncedCallback(onSearch, SEARCH_DEBOUNCE_MS);

  const onChange = (text: string): void => {
    setValue(text);
    scheduleSearch(text.trim());
    if (text === '') scheduleSearch.flush();
  };
  return { value, onChange, flush: scheduleSearch.flush };
}
