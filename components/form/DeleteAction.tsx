import type { ReactElement } from "react";

import { confirm } from "@/components/base/ask";
import { IconButton } from "@/components/base/IconButton";
import { toast } from "@/components/base/Toast";
import { useText } from "@/locales/TextProvider";
import type { PaidFeature } from "@/rules/trial";
import { allow, useLocked } from "@/state/access";

interface Props {
  feature: PaidFeature;
  title: string;
  /** Says what would go. */
  describe: () => string | Promise<string>;
  /** Resolves to whether the deletion was stored. */
  onDelete: () => Promise<boolean>;
}

/** A header's Delete button, which asks first. */
export function DeleteAction({ feature, title, describe, onDelete }: Props): ReactElement {
  const t = useText();
  const locked = useLocked(feature);
  const remove = async (): Promise<void> => {
    if (!allow(feature)) return;
    if (!(await confirm({ title, lines: [await describe()], action: t.common.delete }))) return;
    if (await onDelete()) toast({ text: t.common.deleted });
  };
  return (
    <IconButton
      icon="delete-outline"
      color="danger"
      label={t.common.delete}
      locked={locked}
      onPress={remove}
    />
  );
}
