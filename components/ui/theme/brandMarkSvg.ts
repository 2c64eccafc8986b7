/** Returns the mark, a house outline with a lit lamp, as an SVG document with a 120 × 120 view box. */
export function createBrandMarkSvg(outlineColor: string, lampColor: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 120 120">
    <circle cx="60" cy="64" r="27" fill="${lampColor}" fill-opacity="0.18"/>
    <circle cx="60" cy="64" r="21" fill="${lampColor}" fill-opacity="0.26"/>
    <path d="M60 10 10 53v51a6 6 0 0 0 6 6h88a6 6 0 0 0 6-6V53Z" fill="none" stroke="${outlineColor}"
      stroke-width="9" stroke-linejoin="round"/>
    <path d="M60 12v36" stroke="${outlineColor}" stroke-width="6" stroke-linecap="round"/>
    <circle cx="60" cy="64" r="15" fill="${lampColor}"/>
  </svg>`;
}
