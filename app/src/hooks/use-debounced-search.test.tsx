import { act, renderHook } from '@testing-library/react-native';

import { SEARCH_DEBOUNCE_MS, useDebouncedSearch } from './use-debounced-search';

jest.useFakeTimers();

function renderSearch() {
  const onSearch = jest.fn();
  const { result } = renderHook(() => useDebouncedSearch(onSearch));
  return { onSearch, result, changeText: (text: string) => act(() => result.current.onChange(text)) };
}

test('searches once for consecutive keystrokes, with the trimmed text', () => {
  const { onSearch, changeText } = renderSearch();
  for (const text of ['r', 'ro', 'ros ']) changeText(text);
  jest.advanceTimersByTime(SEARCH_DEBOUNCE_MS);
  expect(onSearch.mock.calls).toEqual([['ros']]);
});

test('searches without delay when the text is cleared', () => {
  const { onSearch, changeText } = renderSearch();
  changeText('ros');
  changeText('');
  expect(onSearch.mock.calls).toEqual([['']]);
});

test('searches without delay on flush', () => {
  const { onSearch, result, changeText } = renderSearch();
  changeText('ros');
  result.current.flush();
  expect(onSearch.mock.calls).toEqual([['ros']]);
});
