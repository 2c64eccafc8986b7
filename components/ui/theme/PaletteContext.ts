import { memoize } from "es-toolkit/function/memoize";
import { mapKeys } from "es-toolkit/object/mapKeys";
import { vars } from "nativewind";
import { createContext, use } from "react";
import { PALETTES, type Palette, type PaletteName } from "./palettes";

export const ColorSchemeContext = createContext<keyof typeof PALETTES>("light");
export const PaletteContext = createContext<Palette>(PALETTES.light.normal);

/** Returns the colors that NativeWind classes resolve to at this position in the tree. */
export function useThemeColors(): Palette {
  return use(PaletteContext);
}

/** Returns the palette named `paletteName` in the system's color scheme. */
export function usePalette(paletteName: PaletteName): Palette {
  return PALETTES[use(ColorSchemeContext)][paletteName];
}

/** Returns the normal palette of the color scheme that the system is not using. */
export function useInversePalette(): Palette {
  return PALETTES[use(ColorSchemeContext) === "dark" ? "light" : "dark"].normal;
}

/** Returns a style that defines the CSS variables of the color classes for a view's descendants. */
export const getPaletteVariables = memoize((palette: Palette) =>
  vars(mapKeys(palette, (_color, token) => `--${token}`)),
);
