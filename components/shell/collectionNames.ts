import type { CollectionName } from "@/data/storage/keys";
import type { Catalogue } from "@/locales/en";

export function collectionNames(names: readonly CollectionName[], t: Catalogue): string {
  return t.common.list(names.map((name) => t.storage.collections[name]));
}
