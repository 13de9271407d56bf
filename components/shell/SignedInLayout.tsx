import { Stack } from 'expo-router';
import { View } from 'react-native';

import { NameScreen } from '@/components/auth/NameScreen';
import { CaptainShift } from '@/components/captain/CaptainShift';
import { MedicineReminders } from '@/components/medicines/MedicineReminders';
import { NotificationListener } from '@/components/notifications/NotificationListener';
import { BasketMark } from '@/components/ui/BasketMark';
import { WeavePattern } from '@/components/ui/Hero';
import { QueryPlaceholder } from '@/components/ui/QueryContent';
import { useProfileQuery } from '@/lib/account/profile';
import { useLanguageSync } from '@/lib/account/useLanguageSync';
import { useLiveUpdates } from '@/lib/api/useLiveUpdates';

import { useStackOptions } from './useStackOptions';

export function SignedInLayout() {
  const profileQuery = useProfileQuery();
  const stackOptions = useStackOptions();
  useLiveUpdates();
  useLanguageSync();

  if (!profileQuery.data) {
    return (
      <View className="flex-1 justify-center">
        <QueryPlaceholder query={profileQuery} skeleton={<LaunchPlaceholder />} />
      </View>
    );
  }
  if (!profileQuery.data.name) return <NameScreen />;
  return (
    <>
      <Stack screenOptions={stackOptions} />
      <NotificationListener />
      <MedicineReminders />
      {profileQuery.data.roles.includes('captain') && <CaptainShift />}
    </>
  );
}

function LaunchPlaceholder() {
  return (
    <View className="flex-1 items-center justify-center">
      <WeavePattern />
      <View>
        <BasketMark ropeLength={24} />
      </View>
    </View>
  );
}
