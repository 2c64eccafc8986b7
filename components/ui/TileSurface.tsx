import { clsx } from "clsx";
import type { ReactNode } from "react";
import { Pressable, View, type ViewProps } from "react-native";
import { getPaletteVariables, PaletteContext, usePalette } from "./theme/PaletteContext";
import type { PaletteName } from "./theme/palettes";

const CLASS_BY_PADDING = { regular: "p-4", compact: "p-3", none: "" };

interface TileSurfaceProps extends ViewProps {
  /** Recolors the tile and every part inside it. */
  palette?: PaletteName;
  padding?: keyof typeof CLASS_BY_PADDING;
  /** Makes the whole tile one control, which must not contain another. */
  onPress?(): void;
  onLongPress?(): void;
  isDisabled?: boolean;
}

export function TileSurface({
  palette: paletteName = "normal",
  padding = "regular",
  onPress,
  onLongPress,
  isDisabled,
  className,
  style,
  ...viewProps
}: TileSurfaceProps): ReactNode {
  const palette = usePalette(paletteName);
  const tileClassName = clsx("rounded-tile", CLASS_BY_PADDING[padding], className);
  const tileStyle = [
    getPaletteVariables(palette),
    { backgroundColor: palette.surface, boxShadow: `0 2px 8px ${palette.shadow}` },
    style,
  ];
  return (
    <PaletteContext value={palette}>
      {onPress ? (
        <Pressable
          role="button"
          {...viewProps}
          disabled={isDisabled}
          onPress={onPress}
          onLongPress={onLongPress}
          className={clsx(tileClassName, "active:opacity-80")}
          style={tileStyle}
        />
      ) : (
        <View {...viewProps} className={tileClassName} style={tileStyle} />
      )}
    </PaletteContext>
  );
}
