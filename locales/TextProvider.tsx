import { createContext, type PropsWithChildren, type ReactElement, use } from "react";

import { type Catalogue, en } from "./en";
import { ja } from "./ja";
import { useLanguages } from "./useLanguages";

const TextContext = createContext<Catalogue>(en);

/** Follows the first of the device's languages that the app speaks, and English otherwise. */
export function TextProvider({ children }: PropsWithChildren): ReactElement {
  const spoken = useLanguages().find((tag) => /^(en|ja)\b/.test(tag));
  return <TextContext value={spoken?.startsWith("ja") ? ja : en}>{children}</TextContext>;
}

export function useText(): Catalogue {
  return use(TextContext);
}
