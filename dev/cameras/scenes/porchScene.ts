import {
  DAYLIGHT_LEAF_SHADES,
  defineGlow,
  defineGradient,
  DISTANT_LEAF_SHADES,
  drawCar,
  drawFoliage,
  drawRepeated,
  drawWindow,
  type Scene,
} from "./drawing";

const FLOWER_SHADES = ["#24482a", "#3c6a33", "#5b8a3e", "#d9679a", "#f7b3cf"];

function drawNeighborHouse(x: number, wallColor: string): string {
  const windows = drawRepeated(3, (index) =>
    drawWindow(18 + index * 50 + (index > 0 ? 22 : 0), 208, 24, 26, "#55708a", "#fff"),
  );
  return `<g transform="translate(${x})"><rect y="194" width="184" height="60" fill="${wallColor}"/>
    <path d="M-12 196 30 152H154L196 196Z" fill="#62626e" filter="url(#stone)"/><rect y="196" width="184" height="7" opacity=".22"/>
    ${windows}<rect x="56" y="210" width="19" height="44" fill="#35506b" stroke="#fff" stroke-width="2"/></g>`;
}

function drawStreet(): string {
  const treeLine = drawRepeated(11, (index) =>
    drawFoliage(index * 96, 196 - (index % 3) * 16, 70, 60, DISTANT_LEAF_SHADES),
  );
  return `<rect width="960" height="260" fill="url(#sky)"/><circle cx="230" cy="30" r="260" fill="url(#sun)" opacity=".8"/>
    <g filter="url(#cloud)" fill="#fff" opacity=".9"><ellipse cx="620" cy="92" rx="130" ry="16"/><ellipse cx="330" cy="112" rx="90" ry="9"/></g>
    <g filter="url(#haze)"><rect y="196" width="960" height="54" fill="#4d7060"/>${treeLine}</g>
    <rect y="246" width="960" height="200" fill="url(#lawn)" filter="url(#grass)"/>
    ${drawNeighborHouse(210, "#e9dcc4")}${drawNeighborHouse(560, "#aebfca")}
    ${drawFoliage(474, 206, 52, 50, DAYLIGHT_LEAF_SHADES)}${drawFoliage(344, 250, 50, 11, DAYLIGHT_LEAF_SHADES)}
    <rect y="270" width="960" height="40" fill="#6f727a" filter="url(#stone)"/>
    <path d="M0 269H960M0 311H960" stroke="#d6d2c6" stroke-width="4"/><rect y="322" width="960" height="13" fill="#cfc9bb" filter="url(#stone)"/>
    <path d="M448 335H512L586 446H374Z" fill="#d8cfbd" filter="url(#stone)"/>
    <path d="M436 353H524M420 377H540M399 408H561" stroke="#8f8674" stroke-width="1.5"/>
    <ellipse cx="720" cy="372" rx="150" ry="16" fill="#12300f" opacity=".4" filter="url(#soft)"/>
    ${drawFoliage(230, 410, 130, 44, FLOWER_SHADES)}${drawFoliage(730, 410, 130, 44, DAYLIGHT_LEAF_SHADES)}`;
}

function drawRailing(x: number): string {
  const balusters = drawRepeated(
    10,
    (index) => `<rect x="${14 + index * 27}" y="366" width="8" height="78" fill="#eceae4"/>
      <path d="M${14 + index * 27} 450h8l${(x + index * 27 - 330) / 5} 46h-10Z" opacity=".16"/>`,
  );
  return `<g transform="translate(${x})">${balusters}<rect y="356" width="290" height="12" fill="#fbfaf6"/>
    <rect y="368" width="290" height="3" opacity=".2"/><rect y="434" width="290" height="8" fill="#dddad2"/></g>`;
}

function drawPorch(): string {
  const floorJoints = drawRepeated(
    25,
    (index) => `<path d="M${index * 40} 446L${index * 62 - 264} 540" stroke="#3b2717" opacity=".5"/>`,
  );
  const columns = [70, 846].map(
    (
      x,
    ) => `<rect x="${x}" width="44" height="452" fill="#efede7"/><rect x="${x + 30}" width="14" height="452" fill="#bdbfc2"/>
      <rect x="${x - 7}" y="426" width="58" height="30" fill="#dedcd6"/><rect x="${x - 7}" y="40" width="58" height="16" fill="#cfd0cf"/>`,
  );
  return `<rect y="446" width="960" height="94" fill="url(#floor)" filter="url(#planks)"/>${floorJoints}
    ${drawRailing(60)}${drawRailing(610)}${columns.join("")}
    <rect width="960" height="42" fill="url(#beam)"/>
    <path d="M384 492H576L598 540H362Z" fill="#4b3a28" filter="url(#grass)"/><path d="M394 499H566L583 540H377Z" fill="none" stroke="#c9a96e" stroke-width="2"/>
    <ellipse cx="690" cy="516" rx="70" ry="12" opacity=".5" filter="url(#soft)"/>
    <path d="M628 462H712V518H628Z" fill="#b98a52"/><path d="M628 462 612 444H688L712 462Z" fill="#dcb279"/>
    <path d="M628 462 612 444V496L628 518Z" fill="#936a3b"/><path d="M644 444H656L676 462V482H664V462Z" fill="#efe0bd"/>
    <rect x="682" y="490" width="22" height="16" fill="#f6f3ec"/>`;
}

function drawPassingCar(seconds: number): string {
  // The clip keeps the car behind the porch columns.
  return `<clipPath id="view"><path d="M0 0H70V540H0ZM114 0H846V540H114ZM890 0H960V540H890Z"/></clipPath>
    <g clip-path="url(#view)">${drawCar(((seconds * 90) % 1_100) - 140, 303, 0.66, "#b8352f")}</g>`;
}

export const porchScene: Scene = {
  drawBackground: () => `
    ${defineGradient("sky", ["#5a9fdf", "#a5cdef", "#e6f1f5"])}${defineGradient("lawn", ["#8fb257", "#6a9a40", "#477a30"])}
    ${defineGradient("floor", ["#b98c5e", "#6f4c30"])}${defineGradient("beam", ["#6f7378", "#b4b6b6"])}
    ${defineGlow("sun", "#fff8dc")}${drawStreet()}${drawPorch()}`,
  drawMovingPart: drawPassingCar,
};
