import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useIsOnline } from '@/lib/api/connectivity';
import type { PhotoUploads } from '@/lib/media/usePhotoUploads';

type SubmitButtonProps = { title: string; isLoading: boolean; onPress(): void; uploads?: PhotoUploads[] };

/** A form's main button. While the form cannot be sent, it is disabled and says why. */
export function SubmitButton({ title, uploads = [], ...props }: SubmitButtonProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  function findBlocker(): string | undefined {
    if (!isOnline) return t('vendorSettings.submit.offline');
    if (uploads.some(({ items }) => items.some(({ hasFailed }) => hasFailed))) {
      return t('vendorSettings.submit.uploadFailed');
    }
    return uploads.every(({ isComplete }) => isComplete) ? undefined : t('vendorSettings.submit.uploading');
  }

  const blocker = findBlocker();
  return <Button title={blocker ?? title} isDisabled={blocker !== undefined} {...props} />;
}
