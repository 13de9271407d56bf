import { useTranslation } from 'react-i18next';

import { ChoiceRow, RowGroup } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import type { Locale } from '@/lib/api/generated';
import { setLanguage, useLanguage } from '@/lib/i18n';

const LANGUAGES: Locale[] = ['ar', 'en'];

export function LanguageSheet({ isOpen, onClose }: { isOpen: boolean; onClose(): void }) {
  const { t } = useTranslation();
  const currentLanguage = useLanguage();

  function selectLanguage(language: Locale): void {
    onClose();
    void setLanguage(language);
  }

  return (
    <Sheet title={t('settings.language')} isOpen={isOpen} onClose={onClose}>
      <RowGroup>
        {LANGUAGES.map((language) => (
          <ChoiceRow
            key={language}
            title={t(`languages.${language}`)}
            isSelected={language === currentLanguage}
            onPress={() => selectLanguage(language)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
