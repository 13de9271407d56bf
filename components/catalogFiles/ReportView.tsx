import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { Illustration } from '@/components/ui/Illustration';
import { ActionBar, Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { sizes } from '@/constants/theme';
import type { CatalogImportReport, RejectedRow } from '@/lib/api/generated';
import { formatNumber } from '@/lib/i18n/format';

type ReportViewProps = { report: CatalogImportReport; isSaved?: boolean; footer: ReactNode; children?: ReactNode };

/** The counts and rejected rows of an import, before or after it is saved. */
export function ReportView({ report, isSaved = false, footer, children }: ReportViewProps) {
  const { t } = useTranslation();
  const rejectedCount = report.rejected_rows.length;
  return (
    <Screen header={<Header title={t(isSaved ? 'catalogFiles.title' : 'catalogFiles.previewTitle')} />}>
      <FlashList
        data={report.rejected_rows}
        keyExtractor={(row) => String(row.row_number)}
        renderItem={({ item }) => <RejectedRowCard row={item} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: sizes.gutter }}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            <ImportCounts report={report} isSaved={isSaved} />
            {children}
            {rejectedCount > 0 && (
              <View>
                <SectionTitle title={t('catalogFiles.rejectedTitle', { count: rejectedCount })} />
                <Text color="muted">{t('catalogFiles.rejectedMessage')}</Text>
              </View>
            )}
          </View>
        }
      />
      <ActionBar>{footer}</ActionBar>
    </Screen>
  );
}

function ImportCounts({ report, isSaved }: { report: CatalogImportReport; isSaved: boolean }) {
  const { t } = useTranslation();
  const counts = [
    ['created', report.created_count],
    ['updated', report.updated_count],
    ['unchanged', report.unchanged_count],
    ['rejected', report.rejected_rows.length],
  ] as const;
  return (
    <Card isDark className="gap-3">
      <View className="flex-row items-center gap-3">
        <Illustration name={isSaved ? 'party' : 'magnifier'} size={48} />
        <View className="flex-1">
          <Text role="heading" variant="section" color="surface">
            {t(isSaved ? 'catalogFiles.savedTitle' : 'catalogFiles.unsavedTitle')}
          </Text>
          {report.new_section_count > 0 && (
            <Text color="muted-on-dark">{t('catalogFiles.newSections', { count: report.new_section_count })}</Text>
          )}
        </View>
      </View>
      <View className="flex-row justify-around gap-1">
        {counts.map(([name, count]) => (
          <View key={name} accessible aria-label={`${t(`catalogFiles.counts.${name}`)}: ${count}`} className="shrink">
            <Text variant="title" color={count > 0 ? 'brand' : 'muted-on-dark'} align="center">
              {formatNumber(count)}
            </Text>
            <Text variant="caption" color="muted-on-dark" align="center">
              {t(`catalogFiles.counts.${name}`)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

function RejectedRowCard({ row }: { row: RejectedRow }) {
  const { t } = useTranslation();
  const reason = t(`catalogFiles.reasons.${row.reason}`, {
    // The isolate keeps a value such as 6.22E+12 in its own direction.
    value: `\u2068${row.value}\u2069`,
    column: row.column ? t(`catalogFiles.columns.${row.column}`) : '',
    firstRow: row.first_row_number,
  });
  return (
    <View className="pb-2">
      <Card className="gap-1">
        <View className="flex-row items-center gap-2">
          <Text weight="bold" numberOfLines={1} className="flex-1">
            {row.name || t('catalogFiles.unnamed')}
          </Text>
          <Badge tone="danger" label={t('catalogFiles.rowNumber', { number: row.row_number })} />
        </View>
        <Text color="ink-soft">{reason}</Text>
      </Card>
    </View>
  );
}
