import { createContext, useMemo, useState, type PropsWithChildren, type ReactNode } from "react";
import { View } from "react-native";
import { SheetPanel, type SheetContent } from "./SheetPanel";

interface SheetRegistry {
  /** Adds the sheet with this `id`, or replaces its content. */
  showSheet(id: string, content: SheetContent): void;
  closeSheet(id: string): void;
}

export const SheetRegistryContext = createContext<SheetRegistry | null>(null);

/**
 * Draws the sheets of its descendants over `children`. Sheet content receives the React contexts that
 * surround the host, so a provider that sheets depend on must wrap a SheetHost.
 */
export function SheetHost({ children }: PropsWithChildren): ReactNode {
  const [sheets, setSheets] = useState<{ id: string; content: SheetContent; isClosing: boolean }[]>([]);

  const registry = useMemo(
    () => ({
      showSheet: (id: string, content: SheetContent) => {
        const shownSheet = { id, content, isClosing: false };
        setSheets((current) =>
          current.some((sheet) => sheet.id === id)
            ? current.map((sheet) => (sheet.id === id ? shownSheet : sheet))
            : [...current, shownSheet],
        );
      },
      closeSheet: (id: string) =>
        setSheets((current) =>
          current.map((sheet) => (sheet.id === id ? { ...sheet, isClosing: true } : sheet)),
        ),
      removeSheet: (id: string) => setSheets((current) => current.filter((sheet) => sheet.id !== id)),
    }),
    [],
  );

  return (
    <SheetRegistryContext value={registry}>
      <View className="flex-1">
        <View className="flex-1" collapsable={false} aria-hidden={sheets.some((sheet) => !sheet.isClosing)}>
          {children}
        </View>
        {sheets.map(({ id, content, isClosing }) => (
          <SheetPanel key={id} id={id} isClosing={isClosing} onClosed={registry.removeSheet} {...content} />
        ))}
      </View>
    </SheetRegistryContext>
  );
}
