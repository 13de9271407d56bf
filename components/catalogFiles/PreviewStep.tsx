import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '@/components/forms/SubmitButton';
import { Row, RowGroup } from '@/components/ui/Row';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import type { CatalogFileColumn, CatalogImportReport, PlannedChange } from '@/lib/api/generated';
import { useFormatter } from '@/lib/i18n/format';

import { ReportView } from './ReportView';

type PreviewStepProps = {
  columns: CatalogFileColumn[];
  report: CatalogImportReport;
  fileRow: ReactNode;
  isSubmitting: boolean;
  onEditMapping(): void;
  onConfirm(): void;
};

export function PreviewStep({ columns, report, fileRow, isSubmitting, onEditMapping, onConfirm }: PreviewStepProps) {
  const { t } = useTranslation();
  const changeCount = report.created_count + report.updated_count;
  const filledColumns = columns.filter(({ header, samples }) => header || samples.length > 0);
  const usedCount = filledColumns.filter(({ column }) => column !== 'ignored').length;
  return (
    <ReportView
      report={report}
      footer={
        <SubmitButton
          title={t('catalogFiles.confirm', { count: changeCount })}
          blocker={changeCount === 0 ? t('catalogFiles.noChanges') : undefined}
          isLoading={isSubmitting}
          onPress={onConfirm}
        />
      }
    >
      <RowGroup>
        {fileRow}
        <Row
          icon="grid"
          title={t('catalogFiles.mappingTitle')}
          subtitle={t('catalogFiles.usedColumns', { used: usedCount, total: filledColumns.length })}
          disabled={isSubmitting}
          onPress={onEditMapping}
        />
      </RowGroup>
      {report.sample_changes.length > 0 && (
        <>
          <SectionTitle title={t('catalogFiles.samplesTitle')} />
          <RowGroup>
            {report.sample_changes.map((change) => (
              <ChangeRow key={change.row_number} change={change} />
            ))}
          </RowGroup>
        </>
      )}
    </ReportView>
  );
}

function ChangeRow({ change }: { change: PlannedChange }) {
  const { t } = useTranslation();
  const { formatMoney, pickName } = useFormatter();
  const previousPrice = change.previous_price_egp;

  function describeChange(): string {
    if (previousPrice === null) return t('catalogFiles.newProduct');
    if (previousPrice === change.price_egp) return t('catalogFiles.detailsChange');
    return t('catalogFiles.previousPrice', { price: formatMoney(previousPrice) });
  }

  return (
    <Row
      icon={previousPrice === null ? 'add' : 'pencil'}
      tone={previousPrice === null ? 'success' : 'brand'}
      title={pickName(change)}
      subtitle={describeChange()}
      trailing={<Text weight="black">{formatMoney(change.price_egp)}</Text>}
    />
  );
}
