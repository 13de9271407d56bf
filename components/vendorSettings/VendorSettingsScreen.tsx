import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Header } from '@/components/ui/Header';
import { Picture } from '@/components/ui/Illustration';
import { Notice } from '@/components/ui/Notice';
import { QueryContent } from '@/components/ui/QueryContent';
import { Row, RowGroup, SwitchRow } from '@/components/ui/Row';
import { ScrollScreen } from '@/components/ui/Screen';
import { DetailSkeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useProfile } from '@/lib/account/profile';
import { useVendorPath } from '@/lib/account/staffVendor';
import type { VendorSettings } from '@/lib/api/generated';
import { removeStaffMemberMutation } from '@/lib/api/queries';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { formatPhone, useFormatter } from '@/lib/i18n/format';
import { joinParts } from '@/lib/text';
import { getCategoryIllustration } from '@/lib/vendors/illustrations';
import { useVendorPause } from '@/lib/vendorSettings/useVendorPause';
import { useIsOwner, useVendorSettings } from '@/lib/vendorSettings/useVendorSettings';

export function VendorSettingsScreen() {
  const { t } = useTranslation();
  const settingsQuery = useVendorSettings();
  const isOwner = useIsOwner();
  return (
    <ScrollScreen header={<Header title={t('vendorSettings.title')} />} onRefresh={settingsQuery.refetch}>
      <QueryContent query={settingsQuery} skeleton={<DetailSkeleton top="summary" />}>
        {(vendor) => (
          <>
            <VendorSummary vendor={vendor} />
            <PauseRow vendor={vendor} />
            <RowGroup>
              <Row
                icon="time"
                title={t('vendorSettings.hours.title')}
                subtitle={t('vendorSettings.hours.openDays', {
                  count: new Set(vendor.open_hours.map(({ weekday }) => weekday)).size,
                })}
                onPress={() => router.push('/staff/opening-hours')}
              />
              {isOwner && <OwnerRows />}
            </RowGroup>
            {!isOwner && <LeaveTeamRow />}
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}

function VendorSummary({ vendor }: { vendor: VendorSettings }) {
  const { t } = useTranslation();
  const { pickName, pickText } = useFormatter();
  const facts = [t(`onboarding.categories.${vendor.category}`), pickText(vendor.district_ar, vendor.district_en)];
  return (
    <Card isDark className="flex-row items-center gap-3">
      <Picture illustration={getCategoryIllustration(vendor.category)} imageId={vendor.logo_image_id} size={72} />
      <View className="flex-1">
        <Text variant="section" color="surface">
          {pickName(vendor)}
        </Text>
        <Text variant="caption" color="muted-on-dark">
          {joinParts(...facts)}
        </Text>
        <Text variant="caption" weight="bold" color="brand">
          {formatPhone(vendor.phone)}
        </Text>
      </View>
    </Card>
  );
}

function PauseRow({ vendor }: { vendor: VendorSettings }) {
  const { label, description, isPaused, isPending, togglePause } = useVendorPause(vendor);
  return (
    <SwitchRow
      icon={isPaused ? 'pause' : 'storefront'}
      tone={isPaused ? 'neutral' : 'success'}
      title={label}
      subtitle={description}
      isSelected={!isPaused}
      disabled={isPending}
      onPress={togglePause}
    />
  );
}

function OwnerRows() {
  const { t } = useTranslation();
  return (
    <>
      <Row
        icon="create"
        title={t('vendorSettings.profile.title')}
        subtitle={t('vendorSettings.profile.hint')}
        onPress={() => router.push('/staff/business-profile')}
      />
      <Row
        icon="people"
        title={t('vendorSettings.team.title')}
        subtitle={t('vendorSettings.team.hint')}
        onPress={() => router.push('/staff/team')}
      />
    </>
  );
}

function LeaveTeamRow() {
  const { t } = useTranslation();
  const path = { ...useVendorPath(), user_id: useProfile()?.id ?? '' };
  const sheet = useDisclosure();
  const removal = useApiMutation({ ...removeStaffMemberMutation(), invalidates: ['account'] });
  return (
    <>
      <Notice icon="lock-closed" message={t('vendorSettings.ownerOnly')} />
      <Row icon="log-out" tone="danger" title={t('vendorSettings.team.leave')} onPress={sheet.open} />
      <ConfirmSheet
        title={t('vendorSettings.team.leaveTitle')}
        message={t('vendorSettings.team.leaveMessage')}
        confirmTitle={t('vendorSettings.team.leave')}
        isOpen={sheet.isOpen}
        isLoading={removal.isPending}
        onClose={sheet.close}
        onConfirm={() => removal.mutate({ path })}
      />
    </>
  );
}
