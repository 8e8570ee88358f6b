import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { activateLocale } from '../i18n/locale';
import type { Locale } from '../i18n/resolveLocale';
import type { LocaleService } from '../services/locale/LocaleService';

const activateDeviceLocale = (service: LocaleService) =>
  activateLocale(service.getLanguageTags(), service.getRegionCode());

/** Activates the device's locale before the first render, and again on each return to the foreground. */
export function useDeviceLocale(service: LocaleService): Locale {
  const [locale, setLocale] = useState(() => activateDeviceLocale(service));

  useEffect(() => {
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'active') setLocale(activateDeviceLocale(service));
    });
    return () => subscription.remove();
  }, [service]);

  return locale;
}
