import { useTranslation } from 'react-i18next';

import { addresses as arabicAddresses } from '@/locales/ar/addresses';
import { addresses as englishAddresses } from '@/locales/en/addresses';

const STANDARD_LABEL_KEYS = ['home', 'work', 'family'] as const;

/** Returns a function that translates a standard label saved in either language. It leaves other labels unchanged. */
export function useLabelTranslator(): (label: string) => string {
  const { t } = useTranslation();
  return (label) => {
    const key = STANDARD_LABEL_KEYS.find(
      (candidate) => arabicAddresses.labels[candidate] === label || englishAddresses.labels[candidate] === label,
    );
    return key ? t(`addresses.labels.${key}`) : label;
  };
}
