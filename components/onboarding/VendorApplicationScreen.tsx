import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/forms/QueryScreen';
import { useProfile } from '@/lib/account/profile';
import { getVendorApplicationOptions } from '@/lib/api/queries';
import { useFormatter } from '@/lib/i18n/format';
import { switchMode } from '@/lib/session/modeNavigation';

import { ApplicationStatus } from './ApplicationStatus';
import { VendorApplicationForm } from './VendorApplicationForm';

/** Shows the application `vendorId`, else the user's pending one, else an empty form. */
export function VendorApplicationScreen() {
  const { pickName } = useFormatter();
  const params = useLocalSearchParams<{ vendorId?: string }>();
  const vendors = useProfile()?.vendors ?? [];
  const [vendorId, setVendorId] = useState(params.vendorId);
  const [isEditing, setIsEditing] = useState(false);
  const pendingVendor = vendors.find(({ status }) => status === 'pending');
  // Remembering the id keeps the application on the screen when an admin decides on it.
  if (pendingVendor && !vendorId) setVendorId(pendingVendor.id);
  const vendor = vendors.find(({ id }) => id === vendorId);

  if (!vendor) return <VendorApplicationForm onSubmitted={setVendorId} />;
  if (isEditing) return <RejectedApplication vendorId={vendor.id} onSubmitted={() => setIsEditing(false)} />;
  return (
    <ApplicationStatus
      role="vendor"
      name={pickName(vendor)}
      application={vendor}
      onEdit={() => setIsEditing(true)}
      onStart={() => switchMode({ role: 'vendor', vendorId: vendor.id })}
    />
  );
}

function RejectedApplication({ vendorId, onSubmitted }: { vendorId: string; onSubmitted(): void }) {
  const { t } = useTranslation();
  const applicationQuery = useQuery(getVendorApplicationOptions({ path: { vendor_id: vendorId } }));
  return (
    <QueryScreen title={t('onboarding.vendor.title')} query={applicationQuery}>
      {(rejected) => <VendorApplicationForm rejected={rejected} onSubmitted={onSubmitted} />}
    </QueryScreen>
  );
}
