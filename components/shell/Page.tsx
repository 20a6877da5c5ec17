import { useNavigation } from "@react-navigation/native";
import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { Text, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/components/base/IconButton";
import { useText } from "@/locales/TextProvider";
import { MAX_CONTENT_WIDTH } from "@/theme/sizing";

import { StorageNotice } from "./StorageNotice";

interface Props extends PropsWithChildren {
  /** A page without a title has no header. */
  title?: string;
  /** A tab stands on the bottom bar. Any other page has a back button and clears the home bar. */
  isTab?: boolean;
  action?: ReactNode;
  /** A keypad has no room for the storage notice. It gets the toast alone. */
  hasKeypad?: boolean;
}

export function Page({ title, isTab, action, hasKeypad, children }: Props): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const clear = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isTab ? 0 : insets.bottom,
  };
  return (
    <View style={clear} className="flex-1 items-center bg-page">
      <View style={{ maxWidth: MAX_CONTENT_WIDTH }} className="w-full flex-1">
        {title ? (
          <View
            className={`flex-row items-center pr-2 ${isTab ? "min-h-14 pl-4" : "min-h-12 pl-1"}`}
          >
            {!isTab && (
              <IconButton icon="arrow-back" label={t.common.back} onPress={navigation.goBack} />
            )}
            <Text
              role="heading"
              numberOfLines={2}
              maxFontSizeMultiplier={1.3}
              className={`flex-1 font-bold text-ink ${isTab ? "text-2xl" : "text-xl"}`}
            >
              {title}
            </Text>
            {action}
          </View>
        ) : null}
        {!hasKeypad && <StorageNotice />}
        {children}
      </View>
    </View>
  );
}
