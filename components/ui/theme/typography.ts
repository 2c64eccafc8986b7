import type { TextStyle } from "react-native";

export const FONT_FAMILIES = {
  regular: "Poppins_400Regular",
  medium: "Poppins_500Medium",
  semibold: "Poppins_600SemiBold",
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

/** Text that does not scroll, such as the header, grows less than the content beside it. */
export const MAX_FIXED_FONT_SCALE = 1.3;

export const TYPE_SCALE = {
  dial: { fontFamily: FONT_FAMILIES.semibold, fontSize: 50, lineHeight: 60 },
  display: { fontFamily: FONT_FAMILIES.semibold, fontSize: 34, lineHeight: 44 },
  dialSmall: { fontFamily: FONT_FAMILIES.semibold, fontSize: 27, lineHeight: 34 },
  screenTitle: { fontFamily: FONT_FAMILIES.semibold, fontSize: 22, lineHeight: 29 },
  status: { fontFamily: FONT_FAMILIES.semibold, fontSize: 20, lineHeight: 27 },
  sectionTitle: { fontFamily: FONT_FAMILIES.semibold, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: FONT_FAMILIES.medium, fontSize: 16, lineHeight: 22 },
  paragraph: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 23 },
  label: { fontFamily: FONT_FAMILIES.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  chip: { fontFamily: FONT_FAMILIES.semibold, fontSize: 12, lineHeight: 17 },
  dialCaption: { fontFamily: FONT_FAMILIES.semibold, fontSize: 11, lineHeight: 16 },
  tab: { fontFamily: FONT_FAMILIES.medium, fontSize: 10, lineHeight: 15 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPE_SCALE;
