/** Read directly: on the web expo-localization starts `Intl`, which is slow, for the same list. */
export function useLanguages(): readonly string[] {
  return navigator.languages;
}
