import { deburr } from "es-toolkit/string/deburr";

/** Phone keyboards type curly apostrophes and accents, which controller names never contain. */
function normalizeText(text: string): string {
  return deburr(text).replace(/[‘’]/g, "'").toLowerCase();
}

/** Whether `text` contains every word of `searchText`, in any order and case. */
export function matchesSearch(text: string, searchText: string): boolean {
  const words = normalizeText(searchText).match(/\S+/g) ?? [];
  return words.every((word) => normalizeText(text).includes(word));
}
