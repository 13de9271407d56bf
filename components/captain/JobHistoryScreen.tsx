import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { PastJob } from '@/lib/api/generated';
import { listPastJobsInfiniteOptions } from '@/lib/api/queries';
import { CURSOR_PAGINATION } from '@/lib/api/queryClient';
import { useFormatter } from '@/lib/i18n/format';

import { PastJobRow } from './PastJobRow';
import { PastJobSheet } from './PastJobSheet';

export function JobHistoryScreen() {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const query = useInfiniteQuery({ ...listPastJobsInfiniteOptions(), ...CURSOR_PAGINATION });
  const [selectedJob, setSelectedJob] = useState<PastJob>();
  const sheet = useDisclosure();

  function renderJob(job: PastJob, index: number, jobs: PastJob[]) {
    const day = formatDay(job.created_at);
    const previousJob = jobs[index - 1];
    return (
      <View className="gap-2">
        {(!previousJob || formatDay(previousJob.created_at) !== day) && (
          <Text role="heading" variant="section">
            {day}
          </Text>
        )}
        <PastJobRow
          job={job}
          onPress={() => {
            setSelectedJob(job);
            sheet.open();
          }}
        />
      </View>
    );
  }

  return (
    <Screen header={<Header isTabRoot title={t('captain.historyTitle')} />}>
      <PagedList
        query={query}
        renderItem={renderJob}
        empty={
          <EmptyState illustration="scooter" title={t('captain.noJobsTitle')} message={t('captain.noJobsMessage')}>
            <Button title={t('captain.findJobs')} onPress={() => router.navigate('/captain')} />
          </EmptyState>
        }
      />
      {selectedJob && <PastJobSheet job={selectedJob} isOpen={sheet.isOpen} onClose={sheet.close} />}
    </Screen>
  );
}
