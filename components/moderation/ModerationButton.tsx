import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonVariant, IconButton } from '@/components/ui/Button';
import { Row, RowGroup } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useDisclosure } from '@/hooks/useDisclosure';
import { invalidateTopics } from '@/lib/api/queryClient';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { BLOCK_TOPICS } from '@/lib/moderation/topics';
import { showToast } from '@/lib/toast';

import { ReportForm, type SendReport } from './ReportForm';

type ModerationProps = {
  authorName: string;
  /** Omit where there is no listing or comment to report. */
  sendReport?: SendReport;
  blockAuthor(): Promise<unknown>;
  onBlocked?(): void;
};

/** Opens a sheet that reports content or blocks its author. */
export function ModerationButton({ variant, ...props }: ModerationProps & { variant?: ButtonVariant }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const title = t(props.sendReport ? 'moderation.open' : 'moderation.block');
  return (
    <>
      <IconButton variant={variant} icon="flag-outline" label={title} onPress={sheet.open} />
      <Sheet title={title} isOpen={sheet.isOpen} onClose={sheet.close}>
        <ModerationSteps {...props} onDone={sheet.close} />
      </Sheet>
    </>
  );
}

function ModerationSteps(props: ModerationProps & { onDone(): void }) {
  const { authorName, sendReport, blockAuthor, onBlocked, onDone } = props;
  const { t } = useTranslation();
  const [step, setStep] = useState<'menu' | 'report' | 'block'>(sendReport ? 'menu' : 'block');
  const blocking = useApiMutation({
    mutationFn: blockAuthor,
    // The refetch can remove this sheet along with its content, so it comes last.
    onSuccess() {
      onDone();
      onBlocked?.();
      showToast(t('moderation.blocked'));
      void invalidateTopics(BLOCK_TOPICS);
    },
  });
  const blockTitle = t('moderation.blockName', { name: authorName });

  if (step === 'report' && sendReport) return <ReportForm sendReport={sendReport} onSent={onDone} />;
  if (step === 'block') {
    return (
      <>
        <Text color="ink-soft">{t('moderation.blockHint')}</Text>
        <Button variant="danger" title={blockTitle} isLoading={blocking.isPending} onPress={() => blocking.mutate()} />
        <Button variant="secondary" title={t('common.goBack')} onPress={onDone} />
      </>
    );
  }
  return (
    <RowGroup>
      <Row
        icon="flag"
        title={t('moderation.report')}
        subtitle={t('moderation.reportHint')}
        onPress={() => setStep('report')}
      />
      <Row icon="ban" tone="danger" title={blockTitle} onPress={() => setStep('block')} />
    </RowGroup>
  );
}
