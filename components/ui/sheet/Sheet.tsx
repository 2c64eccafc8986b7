import { NavigationContext, NavigationRouteContext } from "@react-navigation/native";
import { use, useEffect, useEffectEvent, useId, useLayoutEffect, type ReactNode } from "react";
import { Keyboard } from "react-native";
import { useAndroidBackButton } from "@/components/ui/hooks/useAndroidBackButton";
import { SheetRegistryContext } from "./SheetHost";
import type { SheetContent } from "./SheetPanel";

/**
 * A bottom sheet, drawn by the nearest SheetHost. `children` mounts anew on each opening and keeps its
 * last props during the exit animation. `onClose` must set `isOpen` to false.
 */
export function Sheet({ isOpen, ...content }: SheetContent & { isOpen: boolean }): ReactNode {
  return isOpen ? <OpenSheet {...content} /> : null;
}

function OpenSheet({ children, ...content }: SheetContent): null {
  const id = useId();
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);
  const registry = use(SheetRegistryContext);
  if (registry === null)
    throw new Error("SheetRegistryContext is null; expected a SheetHost above this component");
  const requestClose = useEffectEvent(() => content.onClose());

  useLayoutEffect(() => {
    registry.showSheet(id, {
      ...content,
      children: (
        <NavigationContext value={navigation}>
          <NavigationRouteContext value={route}>{children}</NavigationRouteContext>
        </NavigationContext>
      ),
    });
  });

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => {
      Keyboard.dismiss();
      registry.closeSheet(id);
    };
  }, [registry, id]);

  useEffect(() => navigation?.addListener("blur", () => requestClose()), [navigation]);

  useAndroidBackButton(() => content.onClose());

  return null;
}
