import { useState } from "react";
import type { HeaderAction } from "./ScreenHeader";

interface HeaderSearch {
  /** Null while the search field is closed. */
  searchText: string | null;
  setSearchText(text: string): void;
  /** Opens and closes the search field. */
  searchAction: HeaderAction;
}

export function useHeaderSearch(): HeaderSearch {
  const [searchText, setSearchText] = useState<string | null>(null);
  const isOpen = searchText !== null;
  const searchAction: HeaderAction = {
    label: isOpen ? "Close search" : "Search",
    icon: isOpen ? "close" : "magnify",
    isIconOnly: true,
    onPress: () => setSearchText(isOpen ? null : ""),
  };
  return { searchText, setSearchText, searchAction };
}
