import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup } from '@/components/ui/Row';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useLanguage } from '@/lib/i18n';

import { LanguageSheet } from './LanguageSheet';
import { SupportRow } from './SupportRow';

export function SettingsRows() {
  const { t } = useTranslation();
  const language = useLanguage();
  const languageSheet = useDisclosure();
  return (
    <>
      <SectionTitle title={t('settings.title')} />
      <RowGroup>
        <Row
          icon="language-outline"
          title={t('settings.language')}
          subtitle={t(`languages.${language}`)}
          onPress={languageSheet.open}
        />
        <Row
          icon="notifications-outline"
          title={t('settings.notifications')}
          onPress={() => router.push('/settings/notifications')}
        />
        <Row
          icon="ban-outline"
          title={t('moderation.blockedPeople')}
          onPress={() => router.push('/settings/blocked')}
        />
        <SupportRow />
      </RowGroup>
      <LanguageSheet isOpen={languageSheet.isOpen} onClose={languageSheet.close} />
    </>
  );
}
