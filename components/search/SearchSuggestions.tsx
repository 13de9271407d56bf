import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Picture } from '@/components/ui/Illustration';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { clearRecentSearches, setSearchText, useSearchStore } from '@/lib/search/searchStore';

/** Each name is both an illustration and a translation key. */
const IDEA_ROWS = [
  ['stew', 'pizza', 'wrap'],
  ['milk', 'cheese', 'bread'],
  ['pill', 'coffee', 'charger'],
] as const;

export function SearchSuggestions() {
  const { t } = useTranslation();
  const recentSearches = useSearchStore((state) => state.recentSearches);
  return (
    <>
      {recentSearches.length > 0 && (
        <>
          <SectionTitle
            title={t('search.recent')}
            action={<Button isCompact variant="text" title={t('search.clearRecent')} onPress={clearRecentSearches} />}
          />
          <View className="flex-row flex-wrap gap-2">
            {recentSearches.map((text) => (
              <View key={text} className="max-w-full">
                <Chip icon="time-outline" label={text} onPress={() => setSearchText(text)} />
              </View>
            ))}
          </View>
        </>
      )}
      <SectionTitle title={t('search.ideasTitle')} />
      {IDEA_ROWS.map((ideas) => (
        <View key={ideas[0]} className="flex-row gap-3">
          {ideas.map((idea) => (
            <Touchable
              key={idea}
              flex={1}
              className="rounded-card bg-surface p-1.5"
              onPress={() => setSearchText(t(`search.ideas.${idea}`))}
            >
              <Picture illustration={idea} size={72} isFullWidth radius={16} />
              <Text weight="bold" align="center" className="pt-1">
                {t(`search.ideas.${idea}`)}
              </Text>
            </Touchable>
          ))}
        </View>
      ))}
    </>
  );
}
