import type { ReactNode } from "react";
import { ScreenFrame } from "@/components/ui/ScreenFrame";

export function FavoritesEditorScreen(): ReactNode {
  return <ScreenFrame navigationButton="back" title="Favorites" />;
}
