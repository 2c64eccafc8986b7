const viewportName = process.env.VIEWPORT ?? "phone";
const textScale = process.env.TEXT_SCALE;

export const VARIANT_NAME = textScale ? `${viewportName}-text-${textScale}x` : viewportName;
export const OUTPUT_DIRECTORY = `screenshots/${VARIANT_NAME}`;
