import type { ReactElement } from "react";

import { Form } from "@/components/base/Form";
import { Segmented } from "@/components/base/Segmented";
import { SlopePane } from "@/components/conversion/SlopePane";
import { UnitPane } from "@/components/conversion/UnitPane";
import { Page } from "@/components/shell/Page";
import { useText } from "@/locales/TextProvider";
import { chooseCategory, useConversion } from "@/state/conversion";

const CATEGORIES = ["area", "length", "slope"] as const;

export function ConversionScreen(): ReactElement {
  const t = useText();
  const category = useConversion((state) => state.category);
  return (
    <Page title={t.screens.Conversion}>
      <Form>
        <Segmented
          label={t.conversion.category}
          options={CATEGORIES}
          value={category}
          nameOf={(name) => t.conversion.categories[name]}
          onChange={chooseCategory}
        />
        {category === "slope" ? <SlopePane /> : <UnitPane dimension={category} />}
      </Form>
    </Page>
  );
}
