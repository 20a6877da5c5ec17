import { useLocales } from "expo-localization";

/** The device's language tags, most preferred first. */
export function useLanguages(): readonly string[] {
  return useLocales().map((locale) => locale.languageTag);
}
