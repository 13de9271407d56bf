import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InquiryList } from '@/components/inquiries/InquiryList';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { listInquiriesInfiniteOptions, listOwnListingsInfiniteOptions } from '@/lib/api/queries';
import { CURSOR_PAGINATION, POLL_INTERVAL_MS } from '@/lib/api/queryClient';

import { OwnListingGrid } from './OwnListingGrid';

const SECTIONS = [
  { titleKey: 'listings.inquiry.inbox', Content: PersonalInbox },
  { titleKey: 'listings.mine', Content: OwnListings },
] as const;

export function ListingsTab() {
  const { t } = useTranslation();
  const [selectedSection, setSelectedSection] = useState<(typeof SECTIONS)[number]>(SECTIONS[0]);
  return (
    <>
      <View role="tablist" className="mx-gutter mb-3 flex-row rounded-full bg-border p-0.5">
        {SECTIONS.map((section) => (
          <Touchable
            key={section.titleKey}
            flex={1}
            role="tab"
            aria-selected={section === selectedSection}
            onPress={() => setSelectedSection(section)}
            className={`min-h-control items-center justify-center rounded-full ${section === selectedSection ? 'bg-surface' : ''}`}
          >
            <Text weight="bold">{t(section.titleKey)}</Text>
          </Touchable>
        ))}
      </View>
      <selectedSection.Content />
    </>
  );
}

function PersonalInbox() {
  const { t } = useTranslation();
  const query = useInfiniteQuery({
    ...listInquiriesInfiniteOptions(),
    ...CURSOR_PAGINATION,
    refetchInterval: POLL_INTERVAL_MS,
  });
  const emptyActions = (['rentals', 'used'] as const).map((group) => (
    <Button
      key={group}
      variant={group === 'rentals' ? 'primary' : 'secondary'}
      title={t(`listings.browse.${group}.title`)}
      onPress={() => router.navigate({ pathname: '/listings', params: { group } })}
    />
  ));
  return <InquiryList query={query} emptyMessage={t('listings.inquiry.emptyMessage')} emptyActions={emptyActions} />;
}

function OwnListings() {
  const query = useInfiniteQuery({ ...listOwnListingsInfiniteOptions(), ...CURSOR_PAGINATION });
  return <OwnListingGrid query={query} />;
}
