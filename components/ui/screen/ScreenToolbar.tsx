import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

/** Content between a screen's header and its list, which does not scroll. */
export function ScreenToolbar({ children }: PropsWithChildren): ReactNode {
  return <View className="w-full max-w-content gap-2.5 self-center px-4 pb-2.5">{children}</View>;
}
