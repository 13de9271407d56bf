import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { BackButton } from '@/components/ui/Header';
import { Hero } from '@/components/ui/Hero';
import { Picture } from '@/components/ui/Illustration';
import { Notice } from '@/components/ui/Notice';
import { Row, RowGroup } from '@/components/ui/Row';
import { ScrollScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { IllustrationName } from '@/constants/illustrations';
import type { ApprovalStatus } from '@/lib/api/generated';
import { getProfileOptions } from '@/lib/api/queries';
import { POLL_INTERVAL_MS } from '@/lib/api/queryClient';
import { goBack } from '@/lib/navigation';

const ILLUSTRATIONS: Record<ApprovalStatus, IllustrationName> = {
  pending: 'hourglass',
  approved: 'party',
  rejected: 'memo',
  suspended: 'lock',
};

type ApplicationStatusProps = {
  role: 'vendor' | 'captain';
  name: string;
  application: { status: ApprovalStatus; status_reason: string };
  onEdit(): void;
  onStart(): void;
};

export function ApplicationStatus({ role, name, application, onEdit, onStart }: ApplicationStatusProps) {
  const { t } = useTranslation();
  const { status, status_reason: reason } = application;
  const profileQuery = useQuery({ ...getProfileOptions(), refetchInterval: POLL_INTERVAL_MS });
  const actions = {
    pending: <Button variant="secondary" title={t('onboarding.status.done')} onPress={goBack} />,
    approved: <Button title={t(`onboarding.${role}.start`)} onPress={onStart} />,
    rejected: <Button icon="create-outline" title={t('onboarding.status.edit')} onPress={onEdit} />,
    suspended: <Button variant="secondary" title={t('onboarding.status.done')} onPress={goBack} />,
  };
  return (
    <ScrollScreen
      onRefresh={profileQuery.refetch}
      footer={actions[status]}
      hero={
        <Hero>
          <View className="flex-row">
            <BackButton />
          </View>
          <View className="items-center pb-2">
            <Picture illustration={ILLUSTRATIONS[status]} size={120} radius={60} fill="surface" />
            <Text role="heading" variant="headline" align="center" className="mt-2">
              {t(`onboarding.status.${status}.title`)}
            </Text>
            <Text weight="bold" align="center">
              {name}
            </Text>
          </View>
        </Hero>
      }
    >
      <Text color="ink-soft" align="center">
        {t(`onboarding.status.${status}.message`)}
      </Text>
      {reason !== '' && <Notice tone="danger" icon="alert-circle" message={reason} />}
      {status !== 'suspended' && <ReviewProgress role={role} status={status} />}
    </ScrollScreen>
  );
}

const REVIEW_ROWS = {
  pending: { icon: 'hourglass', tone: 'brand' },
  approved: { icon: 'checkmark', tone: 'success' },
  rejected: { icon: 'close', tone: 'danger' },
} as const;

function ReviewProgress({ role, status }: { role: 'vendor' | 'captain'; status: keyof typeof REVIEW_ROWS }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <Row icon="checkmark" tone="success" title={t('onboarding.status.sent')} />
      <Row {...REVIEW_ROWS[status]} title={t(`onboarding.status.${status}.review`)} />
      <Row icon="rocket" tone={status === 'approved' ? 'brand' : 'neutral'} title={t(`onboarding.${role}.nextStep`)} />
    </RowGroup>
  );
}
