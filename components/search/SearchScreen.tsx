import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { type ComponentRef, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type TextInput, View } from 'react-native';

import { AddressPill } from '@/components/addresses/AddressPill';
import { Hero } from '@/components/ui/Hero';
import { Screen } from '@/components/ui/Screen';
import { useContentBottomPadding } from '@/components/ui/screenHooks';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { AddressPrompt } from '@/components/vendors/AddressPrompt';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { saveCurrentSearch, setSearchText, useSearchStore } from '@/lib/search/searchStore';
import { useDestination } from '@/lib/vendors/queries';

import { SearchResultList } from './SearchResultList';
import { SearchSuggestions } from './SearchSuggestions';

const MIN_TEXT_LENGTH = 2;

/** The `focus` parameter opens the keyboard. `autoFocus` would do so only once, because a tab stays mounted. */
export function SearchScreen() {
  const { t } = useTranslation();
  const text = useSearchStore((state) => state.text);
  const searchedText = useDebouncedValue(text.trim());
  const destination = useDestination();
  const paddingBottom = useContentBottomPadding();
  const { focus } = useLocalSearchParams<{ focus?: string }>();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);

  useFocusEffect(() => {
    if (!focus) return;
    inputRef.current?.focus();
    router.setParams({ focus: undefined });
  });

  useEffect(() => scrollRef.current?.scrollTo({ y: 0, animated: false }), [searchedText]);

  return (
    <Screen>
      <Hero>
        <View className="flex-row items-center justify-between gap-3">
          <Text role="heading" variant="headline">
            {t('search.title')}
          </Text>
          <AddressPill />
        </View>
        <SearchField
          ref={inputRef}
          placeholder={t('search.placeholder')}
          value={text}
          onChangeText={setSearchText}
          onSubmitEditing={saveCurrentSearch}
        />
      </Hero>
      {destination ? (
        <ScrollView ref={scrollRef} keyboardDismissMode="on-drag" keyboardShouldPersistTaps="handled">
          <View className="gap-3 px-gutter" style={{ paddingBottom }}>
            {searchedText.length >= MIN_TEXT_LENGTH ? (
              <SearchResultList text={searchedText} destination={destination} />
            ) : (
              <SearchSuggestions />
            )}
          </View>
        </ScrollView>
      ) : (
        <AddressPrompt skeleton={<SearchSuggestions />} />
      )}
    </Screen>
  );
}
