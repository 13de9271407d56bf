import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NotificationBell } from '@/components/notifications/NotificationBell';
import { IconButton } from '@/components/ui/Button';
import { Hero } from '@/components/ui/Hero';
import { Text } from '@/components/ui/Text';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { Profile } from '@/lib/api/generated';
import { formatPhone } from '@/lib/i18n/format';

import { NameSheet } from './NameSheet';

export function AccountTitle({ variant }: { variant: 'headline' | 'title' }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2">
      <Text role="heading" variant={variant} className="flex-1">
        {t('tabs.account')}
      </Text>
      <NotificationBell />
    </View>
  );
}

export function ProfileHero({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const nameSheet = useDisclosure();
  const [initial] = profile.name;
  return (
    <Hero>
      <AccountTitle variant="headline" />
      <View className="flex-row items-center gap-3 rounded-card bg-surface p-3">
        <View aria-hidden className="h-14 w-14 items-center justify-center rounded-full bg-ink">
          <Text variant="title" color="brand" allowFontScaling={false}>
            {initial?.toUpperCase()}
          </Text>
        </View>
        <View className="flex-1">
          <Text variant="section" numberOfLines={1}>
            {profile.name}
          </Text>
          <Text color="muted">{formatPhone(profile.phone ?? '')}</Text>
        </View>
        <IconButton variant="subtle" icon="create-outline" label={t('account.editName')} onPress={nameSheet.open} />
      </View>
      <NameSheet name={profile.name} isOpen={nameSheet.isOpen} onClose={nameSheet.close} />
    </Hero>
  );
}
