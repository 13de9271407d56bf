import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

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

export function SearchScreen() {
  const { t } = useTranslation();
  const text = useSearchStore((state) => state.text);
  const searchedText = useDebouncedValue(text.trim());
  const destination = useDestination();
  const paddingBottom = useContentBottomPadding();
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
          autoFocus={destination !== undefined}
          placeholder={t('search.placeholder')}
          value={text}
          onChangeText={setSearchText}
          onSubmitEditing={saveCurrentSearch}
        />
      </Hero>
      {destination ? (
        <ScrollView keyboardDismissMode="on-drag" keyboardShouldPersistTaps="handled">
          <View className="gap-3 px-gutter" style={{ paddingBottom }}>
            {searchedText.length >= MIN_TEXT_LENGTH ? (
              <SearchResultList text={searchedText} destination={destination} />
            ) : (
              <SearchSuggestions />
            )}
          </View>
        </ScrollView>
      ) : (
        <AddressPrompt />
      )}
    </Screen>
  );
}
