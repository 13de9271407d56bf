import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { DayHeading } from '@/components/ui/DayHeading';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { PastJob } from '@/lib/api/generated';
import { listPastJobsInfiniteOptions } from '@/lib/api/queries';
import { CURSOR_PAGINATION } from '@/lib/api/queryClient';

import { CaptainRatingCard } from './CaptainRatingCard';
import { PastJobRow } from './PastJobRow';
import { PastJobSheet } from './PastJobSheet';

export function JobHistoryScreen() {
  const { t } = useTranslation();
  const query = useInfiniteQuery({ ...listPastJobsInfiniteOptions(), ...CURSOR_PAGINATION });
  const [selectedJob, setSelectedJob] = useState<PastJob>();
  const sheet = useDisclosure();

  function renderJob(job: PastJob, index: number, jobs: PastJob[]) {
    return (
      <View className="gap-2">
        <DayHeading createdAt={job.created_at} previousCreatedAt={jobs[index - 1]?.created_at} />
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
        header={Boolean(query.data?.pages[0]?.items.length) && <CaptainRatingCard />}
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
