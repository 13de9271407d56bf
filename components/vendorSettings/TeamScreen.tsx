import { useQuery } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '@/components/forms/SubmitButton';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Header } from '@/components/ui/Header';
import { QueryContent } from '@/components/ui/QueryContent';
import { Row, RowGroup } from '@/components/ui/Row';
import { ScrollScreen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { FormField } from '@/components/ui/TextField';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useCurrentVendor, useVendorPath } from '@/lib/account/staffVendor';
import { showConflictAtField } from '@/lib/api/formErrors';
import type { StaffMember, StaffMemberInput } from '@/lib/api/generated';
import { addStaffMemberMutation, listStaffMembersOptions, removeStaffMemberMutation } from '@/lib/api/queries';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { formatPhone } from '@/lib/i18n/format';
import { showToast } from '@/lib/toast';

export function TeamScreen() {
  const { t } = useTranslation();
  const membersQuery = useQuery(listStaffMembersOptions({ path: useVendorPath() }));
  return (
    <ScrollScreen header={<Header title={t('vendorSettings.team.title')} />} onRefresh={membersQuery.refetch}>
      <AddMemberCard />
      <SectionTitle title={t('vendorSettings.team.members')} />
      <QueryContent query={membersQuery} skeleton={<RowsSkeleton rowCount={2} />}>
        {(members) => (
          <RowGroup>
            {members.map((member) => (
              <MemberRow key={member.id} member={member} />
            ))}
          </RowGroup>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}

function AddMemberCard() {
  const { t } = useTranslation();
  const path = useVendorPath();
  const form = useForm<StaffMemberInput>({ defaultValues: { phone: '' } });
  const addition = useApiMutation({
    ...addStaffMemberMutation(),
    invalidates: ['vendors'],
    onSuccess() {
      form.reset();
      showToast(t('vendorSettings.team.added'));
    },
    onError: (error) => showConflictAtField(form, error, 'already_staff', 'phone'),
  });
  const addMember = form.handleSubmit((body) => addition.mutate({ path, body }));
  return (
    <Card className="gap-3">
      <FormField
        control={form.control}
        name="phone"
        label={t('vendorSettings.team.phone')}
        hint={t('vendorSettings.team.phoneHint')}
        placeholder="0100 123 4567"
        isRequired
        isLeftToRight
        keyboardType="phone-pad"
      />
      <SubmitButton title={t('vendorSettings.team.add')} isLoading={addition.isPending} onPress={addMember} />
    </Card>
  );
}

function MemberRow({ member }: { member: StaffMember }) {
  const { t } = useTranslation();
  const vendor = useCurrentVendor();
  const sheet = useDisclosure();
  const removal = useApiMutation({ ...removeStaffMemberMutation(), invalidates: ['vendors'] });
  const isOwner = member.id === vendor.owner_id;
  const phone = formatPhone(member.phone ?? '');
  const name = member.name || phone;
  return (
    <>
      <Row
        icon={isOwner ? 'key' : 'person'}
        tone={member.name ? 'brand' : 'neutral'}
        title={name}
        subtitle={member.name ? phone : t('vendorSettings.team.notSignedIn')}
        trailing={
          isOwner ? (
            <Badge tone="brand" label={t('vendorSettings.team.owner')} />
          ) : (
            <IconButton
              icon="trash-outline"
              variant="danger"
              label={t('vendorSettings.team.removeLabel', { name })}
              onPress={sheet.open}
            />
          )
        }
      />
      <ConfirmSheet
        title={t('vendorSettings.team.removeLabel', { name })}
        message={t('vendorSettings.team.removeMessage')}
        confirmTitle={t('vendorSettings.team.remove')}
        isOpen={sheet.isOpen}
        isLoading={removal.isPending}
        onClose={sheet.close}
        onConfirm={() => removal.mutate({ path: { vendor_id: vendor.id, user_id: member.id } })}
      />
    </>
  );
}
