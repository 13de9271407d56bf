import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/forms/QueryScreen';
import { useProfile } from '@/lib/account/profile';
import { getCaptainApplicationOptions } from '@/lib/api/queries';
import { switchMode } from '@/lib/session/modeNavigation';

import { ApplicationStatus } from './ApplicationStatus';
import { CaptainApplicationForm } from './CaptainApplicationForm';

export function CaptainApplicationScreen() {
  const { t } = useTranslation();
  const captain = useProfile()?.captain;
  const [isEditing, setIsEditing] = useState(false);

  if (!captain) return <CaptainApplicationForm />;
  if (isEditing) return <RejectedApplication onSubmitted={() => setIsEditing(false)} />;
  return (
    <ApplicationStatus
      role="captain"
      name={t('onboarding.captain.name')}
      application={captain}
      onEdit={() => setIsEditing(true)}
      onStart={() => switchMode({ role: 'captain' })}
    />
  );
}

function RejectedApplication({ onSubmitted }: { onSubmitted(): void }) {
  const { t } = useTranslation();
  const applicationQuery = useQuery(getCaptainApplicationOptions());
  return (
    <QueryScreen title={t('onboarding.captain.title')} query={applicationQuery}>
      {(rejected) => <CaptainApplicationForm rejected={rejected} onSubmitted={onSubmitted} />}
    </QueryScreen>
  );
}
