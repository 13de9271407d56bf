import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import { NotificationPermissionPrompt } from '@/components/notifications/NotificationPermissionPrompt';
import { SettingsRows } from '@/components/settings/SettingsRows';
import { CompactBar, useScrollThreshold } from '@/components/ui/CompactBar';
import { Screen, ScrollScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useMode, useProfileQuery } from '@/lib/account/profile';

import { ApplicationRows } from './ApplicationRows';
import { CustomerRows } from './CustomerRows';
import { ModeSwitch } from './ModeSwitch';
import { AccountTitle, ProfileHero } from './ProfileHero';
import { SignOutRows } from './SignOutRows';
import { VendorRows } from './VendorRows';

const COMPACT_BAR_OFFSET = 100;

export function AccountScreen() {
  const { t } = useTranslation();
  const { data: profile, refetch } = useProfileQuery();
  const { role } = useMode();
  const { isPastThreshold, handleScroll } = useScrollThreshold(COMPACT_BAR_OFFSET);
  const version = Constants.expoConfig?.version;
  if (!profile) return null;

  return (
    <Screen>
      <ScrollScreen hero={<ProfileHero profile={profile} />} onRefresh={refetch} onScroll={handleScroll}>
        {role !== 'customer' && <NotificationPermissionPrompt message={t('notifications.workPermissionReason')} />}
        <ModeSwitch profile={profile} />
        {role === 'customer' && <CustomerRows />}
        {role === 'vendor' && <VendorRows />}
        <SettingsRows />
        {role === 'customer' && <ApplicationRows profile={profile} />}
        <SignOutRows isCaptain={profile.roles.includes('captain')} />
        {Boolean(version) && (
          <Text variant="caption" color="muted" align="center">
            {t('account.version', { version })}
          </Text>
        )}
      </ScrollScreen>
      {isPastThreshold && (
        <CompactBar className="bg-hero">
          <AccountTitle variant="title" />
        </CompactBar>
      )}
    </Screen>
  );
}
