import {
  DAYLIGHT_LEAF_SHADES,
  defineGlow,
  defineGradient,
  DISTANT_LEAF_SHADES,
  drawFoliage,
  drawRepeated,
  type Scene,
} from "./drawing";

const WATER_OUTLINE = "M262 338H672L800 492H132Z";
const BLOSSOM_SHADES = ["#22432a", "#3a6635", "#5c8a45", "#8d7fd1", "#c9bdf2"];

function drawGarden(): string {
  const treeLine = drawRepeated(10, (index) =>
    drawFoliage(index * 108, 158 - (index % 3) * 18, 78, 62, DISTANT_LEAF_SHADES),
  );
  const boards = drawRepeated(
    60,
    (index) =>
      `<rect x="${index * 16}" y="176" width="15" height="94" fill="${["#b98a5c", "#c39564", "#ad7f53"][((index * index) % 7) % 3]}"/>`,
  );
  const shrubs = drawRepeated(7, (index) =>
    drawFoliage(
      60 + index * 140,
      258,
      64,
      24 + (index % 2) * 8,
      index % 2 === 0 ? BLOSSOM_SHADES : DAYLIGHT_LEAF_SHADES,
    ),
  );
  return `<rect width="960" height="220" fill="url(#sky)"/><circle cx="160" cy="10" r="280" fill="url(#sun)"/>
    <g filter="url(#cloud)" fill="#fff" opacity=".9"><ellipse cx="520" cy="52" rx="150" ry="15"/></g>
    <g filter="url(#haze)"><rect y="150" width="960" height="30" fill="#4d7060"/>${treeLine}</g><rect y="180" width="960" height="90" fill="#5a4029"/>
    <g filter="url(#boards)">${boards}</g><rect y="172" width="960" height="7" fill="#d4ab7b"/><rect y="179" width="960" height="6" opacity=".2"/>
    <rect y="268" width="960" height="272" fill="url(#lawn)" filter="url(#grass)"/>
    <rect y="272" width="960" height="18" fill="#12300f" opacity=".5" filter="url(#soft)"/>${shrubs}`;
}

function drawPool(): string {
  const joints = drawRepeated(
    13,
    (index) => `<path d="M${200 + index * 56} 312L${-40 + index * 98} 540" stroke="#9c917d" opacity=".6"/>`,
  );
  return `<path d="M200 312H872L1136 540H-40Z" fill="#e4d9c4" filter="url(#stone)"/>${joints}
    <path d="M168 342H906M120 388H960M56 450H960M-10 512H960" stroke="#9c917d" opacity=".6"/>
    <path d="${WATER_OUTLINE}" fill="url(#water)" stroke="#f8f4ea" stroke-width="15" stroke-linejoin="round"/>
    <filter id="caustics" x="0" y="0" width="1" height="1"><feTurbulence baseFrequency=".028 .085" numOctaves="1" seed="4"/>
      <feColorMatrix values="0 0 0 0 1  0 0 0 0 1  0 0 0 0 1  -7 0 0 0 .62"/><feComposite in2="SourceGraphic" operator="in"/></filter>
    <path d="${WATER_OUTLINE}" filter="url(#caustics)" opacity=".7"/>
    <path d="M266 345H668L677 356H270L163 485H148Z" fill="#075d86" opacity=".4"/>
    <path d="M590 366V322Q590 306 602 310V330M616 366V322Q616 306 628 310V330M590 352H616" fill="none" stroke="#dfe6ea" stroke-width="3.5"/>`;
}

function drawLounger(x: number, y: number, scale: number): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})"><ellipse cx="62" cy="16" rx="62" ry="8" opacity=".35" filter="url(#soft)"/>
    <path d="M6 0V16M78 0V16M98-26V12" stroke="#6b4a2c" stroke-width="4"/><path d="M0 0H76L108-36" fill="none" stroke="#8a623b" stroke-width="5"/>
    <path d="M-2-3-12-17H60L88-50 106-39 74-3Z" fill="#fbf8f0"/><path d="M60-17 74-3 106-39 88-50Z" fill="#e2ded3"/>
    <path d="M12-17H32L43-3V6H23V-3Z" fill="#2f78b5"/></g>`;
}

function drawFloatingRing(seconds: number): string {
  const ripples = drawRepeated(3, (index) => {
    const phase = (seconds / 3 + index / 3) % 1;
    return `<ellipse rx="${44 + phase * 46}" ry="${17 + phase * 18}" stroke="#fff" stroke-width="1.6" opacity="${0.55 * (1 - phase)}"/>`;
  });
  return `<g transform="translate(${460 + 110 * Math.sin(seconds / 6)} ${412 + 12 * Math.cos(seconds / 4)})" fill="none">${ripples}
    <ellipse cx="12" cy="18" rx="32" ry="11" stroke="#05527a" stroke-width="13" opacity=".3"/>
    <ellipse cy="2" rx="32" ry="12" stroke="#c8453c" stroke-width="15"/><ellipse cy="-2" rx="32" ry="12" stroke="#ff7561" stroke-width="13"/>
    <ellipse cy="-2" rx="32" ry="12" stroke="#fff7ee" stroke-width="13" stroke-dasharray="15 21.4" stroke-dashoffset="${seconds * 4}"/></g>`;
}

export const poolScene: Scene = {
  drawBackground: () => `
    ${defineGradient("sky", ["#4f9be0", "#a9d2f1", "#eef5f2"])}${defineGradient("lawn", ["#7fa94b", "#4f8633"])}
    ${defineGradient("water", ["#62d0e2", "#23a9d0", "#1181b8"])}${defineGlow("sun", "#fff6d2")}
    ${drawGarden()}${drawPool()}
    <ellipse cx="860" cy="396" rx="100" ry="22" opacity=".25" filter="url(#soft)"/>
    ${drawLounger(722, 352, 0.8)}<path d="M836 384V226" stroke="#5d4228" stroke-width="4"/>
    <path d="M730 252Q780 216 836 204 892 216 942 252 836 270 730 252Z" fill="#f5ead2"/>
    <path d="M836 204Q812 226 790 259 836 263 882 259 860 226 836 204Z" fill="#e9a23f"/>${drawLounger(790, 420, 1.05)}
    <path d="M40 340Q54 240 46 130H68Q66 240 80 340Z" fill="#4a3827" filter="url(#boards)"/>
    ${drawFoliage(50, 96, 150, 112, DAYLIGHT_LEAF_SHADES)}`,
  drawMovingPart: drawFloatingRing,
};
