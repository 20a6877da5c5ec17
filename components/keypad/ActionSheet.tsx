import type { ReactElement } from "react";

import { Button } from "@/components/base/Button";
import { dismissOverlay } from "@/components/base/Overlay";
import { Sheet } from "@/components/base/Sheet";
import { useText } from "@/locales/TextProvider";

export interface Action {
  label: string;
  run: () => void;
}

/** What can be done with a number. Choosing one closes the sheet. */
export function ActionSheet({
  title,
  actions,
}: {
  title: string;
  actions: readonly Action[];
}): ReactElement {
  const t = useText();
  return (
    <Sheet title={title}>
      {actions.map(({ label, run }) => (
        <Button
          key={label}
          look="soft"
          label={label}
          onPress={() => {
            dismissOverlay();
            run();
          }}
        />
      ))}
      <Button look="plain" label={t.common.cancel} onPress={dismissOverlay} />
    </Sheet>
  );
}
