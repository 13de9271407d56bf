import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { SubmitButton } from '@/components/forms/SubmitButton';
import { Card } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Picture } from '@/components/ui/Illustration';
import { ErrorNotice } from '@/components/ui/Notice';
import { Row, RowGroup } from '@/components/ui/Row';
import { ScrollScreen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';
import { useCurrentVendor } from '@/lib/account/staffVendor';
import { type CatalogDownload, useCatalogDownload } from '@/lib/catalogFiles/useCatalogDownload';

const RULES = ['required', 'matching', 'keeping'] as const;

type StartStepProps = { isReading: boolean; error: unknown; onPickFile(): void };

export function StartStep({ isReading, error, onPickFile }: StartStepProps) {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<Header title={t('catalogFiles.title')} />}>
      <Card isDark className="gap-4">
        <View className="flex-row items-center gap-3">
          <Picture illustration="memo" size={64} fill="brand" />
          <View className="flex-1">
            <Text variant="section" color="surface">
              {t('catalogFiles.introTitle')}
            </Text>
            <Text color="muted-on-dark">{t('catalogFiles.introMessage')}</Text>
          </View>
        </View>
        <SubmitButton
          icon="cloud-upload"
          title={t(isReading ? 'catalogFiles.reading' : 'catalogFiles.pickFile')}
          isLoading={isReading}
          onPress={onPickFile}
        />
      </Card>
      {Boolean(error) && (
        <View role="alert">
          <ErrorNotice error={error} />
        </View>
      )}
      <RowGroup>
        <DownloadRow kind="template" icon="grid" />
        <DownloadRow kind="catalog" icon="albums" />
      </RowGroup>
      <SectionTitle title={t('catalogFiles.rulesTitle')} />
      <Card className="gap-3">
        {RULES.map((rule) => (
          <View key={rule} className="flex-row gap-2">
            <Icon name="checkmark-circle" size={22} color="success" />
            <Text className="flex-1">{t(`catalogFiles.rules.${rule}`)}</Text>
          </View>
        ))}
      </Card>
    </ScrollScreen>
  );
}

function DownloadRow({ kind, icon }: { kind: CatalogDownload; icon: IconName }) {
  const { t } = useTranslation();
  const download = useCatalogDownload(useCurrentVendor().id);
  return (
    <Row
      icon={icon}
      title={t(`catalogFiles.downloads.${kind}.title`)}
      subtitle={t(`catalogFiles.downloads.${kind}.subtitle`)}
      disabled={download.isPending}
      trailing={
        download.isPending ? <ActivityIndicator color={colors.ink} /> : <Icon name="download-outline" size={22} />
      }
      onPress={() => download.mutate(kind)}
    />
  );
}
