import { useLocales } from "expo-localization";
import { createContext, type PropsWithChildren, type ReactElement, use } from "react";

import { type Catalogue, en } from "./en";
import { ja } from "./ja";

const TextContext = createContext<Catalogue>(en);

/** Follows the first of the device's languages that the app speaks, and English otherwise. */
export function TextProvider({ children }: PropsWithChildren): ReactElement {
  const spoken = useLocales().find(
    ({ languageCode }) => languageCode === "ja" || languageCode === "en",
  );
  return <TextContext value={spoken?.languageCode === "ja" ? ja : en}>{children}</TextContext>;
}

export function useText(): Catalogue {
  return use(TextContext);
}
