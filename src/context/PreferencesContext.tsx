import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { useColorScheme } from 'react-native';

import type { Language } from '../api/schema';
import { i18n, matchLanguage } from '../i18n';
import { type ColorScheme, ThemeContext, themes } from '../theme';
import { createRequiredContext } from '../utils/createRequiredContext';
import { useServices } from './ServicesContext';

export type Appearance = ColorScheme | 'system';

/** Choices that belong to the phone, and so outlive a session. A setter applies its value at once, and rejects if it cannot store it. */
interface Preferences {
  language: Language;
  appearance: Appearance;
  setLanguage(language: Language): Promise<void>;
  setAppearance(appearance: Appearance): Promise<void>;
}

const [PreferencesContext, usePreferences] =
  createRequiredContext<Preferences>('PreferencesContext');

export { usePreferences };

export function PreferencesProvider({
  fallback,
  children,
}: {
  fallback: ReactNode;
  children: ReactNode;
}) {
  const { storage, deviceLanguages } = useServices();
  const [stored, setStored] =
    useState<Pick<Preferences, 'language' | 'appearance'>>();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  useEffect(() => {
    const readItem = (key: string) => storage.getItem(key).catch(() => null);
    Promise.all([readItem('language'), readItem('appearance')]).then(
      ([storedLanguage, appearance]) => {
        const language = matchLanguage(
          storedLanguage ? [storedLanguage] : deviceLanguages,
        );
        i18n.changeLanguage(language);
        setStored({
          language,
          appearance:
            appearance === 'light' || appearance === 'dark'
              ? appearance
              : 'system',
        });
      },
    );
  }, [storage, deviceLanguages]);

  const preferences = useMemo<Preferences | undefined>(
    () =>
      stored && {
        ...stored,
        setLanguage(language) {
          i18n.changeLanguage(language);
          setStored({ ...stored, language });
          return storage.setItem('language', language);
        },
        setAppearance(appearance) {
          setStored({ ...stored, appearance });
          return storage.setItem('appearance', appearance);
        },
      },
    [stored, storage],
  );

  if (!preferences) {
    return fallback;
  }
  const scheme =
    preferences.appearance === 'system' ? systemScheme : preferences.appearance;
  return (
    <PreferencesContext value={preferences}>
      <ThemeContext value={themes[scheme]}>{children}</ThemeContext>
    </PreferencesContext>
  );
}
