import { createAccountStore } from '@/lib/session/accountStorage';

const MAX_RECENT_COUNT = 8;

/** The text of the Search tab is here so that other screens can start a search. */
export const useSearchStore = createAccountStore<{ text: string; recentSearches: string[] }>('search', {
  text: '',
  recentSearches: [],
});

useSearchStore.persist.setOptions({ partialize: (state) => ({ ...state, text: '' }) });

export function setSearchText(text: string): void {
  useSearchStore.setState({ text });
}

/** Moves the current text to the front of the recent searches. */
export function saveCurrentSearch(): void {
  const { text, recentSearches } = useSearchStore.getState();
  if (!text.trim()) return;
  useSearchStore.setState({
    recentSearches: [...new Set([text.trim(), ...recentSearches])].slice(0, MAX_RECENT_COUNT),
  });
}

export function clearRecentSearches(): void {
  useSearchStore.setState({ recentSearches: [] });
}
