import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { useIsOnline } from '@/lib/api/connectivity';
import type { PhotoUploads } from '@/lib/media/usePhotoUploads';

type SubmitButtonProps = ButtonProps & {
  isLoading: boolean;
  uploads?: PhotoUploads[];
  /** The form's own missing step. */
  blocker?: string;
};

/** A form's main button. While the form cannot be sent, it is disabled and says why. */
export function SubmitButton({ uploads = [], blocker: formBlocker, ...props }: SubmitButtonProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  function findBlocker(): string | undefined {
    if (!isOnline) return t('common.connectFirst');
    if (uploads.some(({ items }) => items.some(({ hasFailed }) => hasFailed))) return t('photos.uploadFailed');
    return uploads.every(({ isComplete }) => isComplete) ? formBlocker : t('photos.uploading');
  }

  const blocker = findBlocker();
  return blocker ? (
    <Button isDisabled title={blocker} onPress={props.onPress} flex={props.flex} />
  ) : (
    <Button {...props} />
  );
}
