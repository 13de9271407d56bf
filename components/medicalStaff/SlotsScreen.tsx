import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '@/components/forms/SubmitButton';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScrollScreen } from '@/components/ui/Screen';
import { DetailSkeleton } from '@/components/ui/Skeleton';
import { SummaryCard } from '@/components/ui/SummaryCard';
import { Text } from '@/components/ui/Text';
import { useCurrentVendor, useVendorPath } from '@/lib/account/staffVendor';
import type { SlotScheduleInput, SlotScheduleOut } from '@/lib/api/generated';
import { getSlotScheduleOptions, saveSlotScheduleMutation } from '@/lib/api/queries';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { formatNumber } from '@/lib/i18n/format';
import { showToast } from '@/lib/toast';

import { BlockedDays } from './BlockedDays';
import { PatternFields } from './PatternFields';

const SECTIONS = ['patternTab', 'daysTab'] as const;

export function SlotsScreen() {
  // The tab stays mounted when the user switches to another vendor, which must not inherit the draft.
  return <SlotsEditor key={useCurrentVendor().id} />;
}

function SlotsEditor() {
  const { t } = useTranslation();
  const path = useVendorPath();
  const query = useQuery(getSlotScheduleOptions({ path }));
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('patternTab');
  const [draft, setDraft] = useState<SlotScheduleInput>();
  const saving = useApiMutation({
    ...saveSlotScheduleMutation(),
    invalidates: ['bookings'],
    onSuccess(_, { body }) {
      setDraft((current) => (current === body ? undefined : current));
      showToast(t('common.saved'));
    },
  });
  const saveButton = draft && (
    <SubmitButton
      title={t('medicalStaff.slots.save')}
      isLoading={saving.isPending}
      onPress={() => saving.mutate({ path, body: draft })}
    />
  );

  return (
    <ScrollScreen header={<Header isTabRoot title={t('tabs.slots')} />} footer={saveButton} onRefresh={query.refetch}>
      <QueryContent query={query} skeleton={<DetailSkeleton top="summary" rowCount={7} />}>
        {(schedule) => (
          <>
            <ScheduleSummary schedule={schedule} />
            <ChoiceChips
              options={SECTIONS}
              value={section}
              getLabel={(name) => t(`medicalStaff.slots.${name}`)}
              onChange={setSection}
            />
            {section === 'daysTab' ? <BlockedDays /> : <PatternFields value={draft ?? schedule} onChange={setDraft} />}
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}

function ScheduleSummary({ schedule: { free_slot_count, excess_booking_count } }: { schedule: SlotScheduleOut }) {
  const { t } = useTranslation();
  const bookings = t('bookings.bookingCount', { count: excess_booking_count });
  return (
    <>
      <SummaryCard
        illustration="calendar"
        title={t('medicalStaff.slots.freeSlots')}
        subtitle={t('medicalStaff.slots.freeSlotsPeriod')}
      >
        <Text variant="headline" color="brand">
          {formatNumber(free_slot_count)}
        </Text>
      </SummaryCard>
      {excess_booking_count > 0 && (
        <Notice icon="alert-circle" message={t('medicalStaff.slots.excess', { bookings })} />
      )}
    </>
  );
}
