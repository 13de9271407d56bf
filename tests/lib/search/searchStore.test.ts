import { saveCurrentSearch, setSearchText, useSearchStore } from '@/lib/search/searchStore';

function saveSearches(texts: string[]): string[] {
  for (const text of texts) {
    setSearchText(text);
    saveCurrentSearch();
  }
  return useSearchStore.getState().recentSearches;
}

test('a repeated search moves to the front', () => {
  expect(saveSearches(['milk', 'rice', ' milk ', ' '])).toEqual(['milk', 'rice']);
});

test('only the last eight searches are kept', () => {
  expect(saveSearches([...'123456789']).join('')).toBe('98765432');
});
