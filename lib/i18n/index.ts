// Hermes has no Intl.PluralRules, which selects among Arabic's six plural forms.
import 'intl-pluralrules';

import AsyncStorage from '@react-native-async-storage/async-storage';
import i18next from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';

import type { Locale } from '@/lib/api/generated';
import { ar } from '@/locales/ar';
import { en } from '@/locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type Direction = 'rtl' | 'ltr';

const STORAGE_KEY = 'language';
const DEFAULT_LANGUAGE: Locale = 'ar';

void i18next.use(initReactI18next).init({
  lng: DEFAULT_LANGUAGE,
  fallbackLng: false,
  resources: { ar: { translation: ar }, en: { translation: en } },
  interpolation: { escapeValue: false },
  initAsync: false,
});

export function getLanguage(): Locale {
  return i18next.language as Locale;
}

export async function setLanguage(language: Locale): Promise<void> {
  await i18next.changeLanguage(language);
  await AsyncStorage.setItem(STORAGE_KEY, language);
}

export async function restoreLanguage(): Promise<void> {
  await i18next.changeLanguage((await AsyncStorage.getItem(STORAGE_KEY)) ?? DEFAULT_LANGUAGE);
}

export function useLanguage(): Locale {
  return useTranslation().i18n.language as Locale;
}

export function useDirection(): Direction {
  return useLanguage() === 'ar' ? 'rtl' : 'ltr';
}
