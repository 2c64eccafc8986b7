import {
  createRandom,
  defineGlow,
  defineGradient,
  drawFoliage,
  drawRepeated,
  drawWindow,
  type Scene,
} from "./drawing";

const NIGHT_LEAF_SHADES = ["#0b1519", "#112024", "#182d2d", "#233d37", "#3a5242"];
const LAMPLIT_LEAF_SHADES = ["#0e1a16", "#1a2b1e", "#2f4226", "#566033", "#8a8144"];
const FRAME_COLOR = "#2a2830";

function drawSky(): string {
  const random = createRandom(3);
  const stars = drawRepeated(
    50,
    () =>
      `<circle cx="${random() * 960}" cy="${random() * 130}" r="${0.4 + random() * 0.7}" fill="#fff" opacity="${random()}"/>`,
  );
  const treeLine = drawRepeated(12, (index) =>
    drawFoliage(index * 88, 310 - random() * 26, 66, 48, ["#2b2a48", "#33304f", "#3d3657"]),
  );
  return `<rect width="960" height="350" fill="url(#sky)"/>${stars}
    <ellipse cx="190" cy="290" rx="420" ry="170" fill="url(#lamp)" opacity=".7"/>
    <g filter="url(#cloud)" fill="#f2a184" opacity=".55"><ellipse cx="230" cy="170" rx="230" ry="12"/>
      <ellipse cx="720" cy="128" rx="210" ry="10" fill="#b57c9b"/><ellipse cx="120" cy="216" rx="190" ry="8"/></g>
    <g filter="url(#haze)"><rect y="304" width="960" height="40" fill="#2b2a48"/>${treeLine}</g>`;
}

function drawHouse(): string {
  const siding = drawRepeated(
    17,
    (index) => `<path d="M250 ${232 + index * 8}H740" stroke="#000" opacity=".13"/>`,
  );
  const garagePanels = drawRepeated(
    4,
    (index) => `<path d="M548 ${303 + index * 17}H708" stroke="#000" opacity=".25"/>`,
  );
  const garageWindows = drawRepeated(
    4,
    (index) => `<rect x="${556 + index * 38}" y="290" width="30" height="9" fill="#f7c878"/>`,
  );
  const lamps = [
    [462, 290],
    [534, 286],
    [722, 286],
  ].map(
    ([x = 0, y = 0]) => `<ellipse cx="${x}" cy="${y + 16}" rx="58" ry="74" fill="url(#lamp)" opacity=".75"/>
      <rect x="${x - 3}" y="${y - 6}" width="6" height="12" rx="2" fill="#fffbe6"/><path d="M${x - 5} ${y - 6}l5-5 5 5Z" fill="#222"/>`,
  );
  return `<rect x="318" y="116" width="28" height="60" fill="#4a3436" filter="url(#stone)"/>
    <rect x="250" y="226" width="490" height="140" fill="url(#wall)"/>${siding}
    <path d="M226 244 292 150H560L600 244Z" fill="url(#roof)" filter="url(#stone)"/>
    <rect x="250" y="244" width="270" height="12" opacity=".35"/><path d="M226 244H530" stroke="#9a93a0" stroke-width="4"/>
    <path d="M514 252 628 160 742 252V268H514Z" fill="#6b6978"/>
    <path d="M504 262 628 162 752 262" fill="none" stroke="#000" opacity=".3" stroke-width="16"/>
    <path d="M498 256 628 152 758 256" fill="none" stroke="#26253a" stroke-width="11"/>
    <path d="M501 260 628 158 755 260" fill="none" stroke="#aaa3ad" stroke-width="3"/>
    ${drawWindow(611, 208, 34, 38, "url(#room)", FRAME_COLOR)}
    <path d="M372 222V188L402 166 432 188V222Z" fill="#6b6978"/><path d="M365 192 402 164 439 192" fill="none" stroke="#aaa3ad" stroke-width="4"/>
    ${drawWindow(388, 190, 28, 27, "url(#room)", FRAME_COLOR)}
    <ellipse cx="325" cy="305" rx="110" ry="70" fill="url(#lamp)" opacity=".35"/>
    ${drawWindow(276, 274, 46, 56, "url(#room)", FRAME_COLOR)}${drawWindow(330, 274, 46, 56, "url(#room)", FRAME_COLOR)}
    <rect x="406" y="276" width="42" height="84" fill="#7c2f28" stroke="#cfc3b4" stroke-width="4"/>
    <rect x="415" y="285" width="24" height="22" fill="url(#room)"/><circle cx="441" cy="322" r="2" fill="#ffd98a"/>
    <rect x="394" y="360" width="68" height="7" fill="#9b8d7c"/>
    <rect x="548" y="284" width="160" height="82" fill="#a59c94" stroke="#cfc3b4" stroke-width="4"/>
    ${garagePanels}${garageWindows}${lamps.join("")}`;
}

function drawGround(): string {
  const pathLights = [
    [505, 392, 1],
    [440, 436, 1.4],
    [340, 500, 2],
  ].map(
    ([
      x,
      y,
      scale,
    ]) => `<g transform="translate(${x} ${y}) scale(${scale})"><ellipse rx="42" ry="11" fill="url(#lamp)" opacity=".7"/>
      <path d="M0 0V-15" stroke="#111" stroke-width="2"/><circle cy="-15" r="11" fill="url(#lamp)"/>
      <circle cy="-15" r="2.2" fill="#fff"/><path d="M-5-16 0-20 5-16Z" fill="#111"/></g>`,
  );
  return `<rect y="340" width="960" height="200" fill="url(#lawn)" filter="url(#grass)"/>
    <path d="M542 366H714L900 540H330Z" fill="url(#drive)" filter="url(#stone)"/>
    <path d="M400 366H456Q470 380 528 378L512 391Q420 394 400 366Z" fill="#756b62" filter="url(#stone)"/>
    <path d="M628 366 615 540M508 394H744M456 436H789M385 495H852" stroke="#000" opacity=".25" stroke-width="1.5"/>
    <ellipse cx="628" cy="384" rx="190" ry="42" fill="url(#lamp)" opacity=".5"/>
    <ellipse cx="350" cy="386" rx="150" ry="28" fill="url(#lamp)" opacity=".25"/>${pathLights.join("")}`;
}

function drawCat(seconds: number): string {
  const x = 560 + 150 * Math.sin(seconds / 5);
  const direction = Math.cos(seconds / 5) >= 0 ? 1 : -1;
  const stride = 5 * Math.sin(seconds * 6) * Math.cos(seconds / 5);
  return `<g transform="translate(${x + 60} 432) scale(${direction} 1)" fill="#15131a" stroke="#15131a" stroke-linecap="round">
    <ellipse cy="4" rx="28" ry="5" opacity=".3" stroke="none"/><ellipse cy="-19" rx="19" ry="7.5"/><circle cx="22" cy="-26" r="6"/>
    <path d="M17-30 18-37 22-31 26-36 27-29Z"/>
    <path d="M-14-17L${-14 + stride} 0M-11-17L${-11 - stride} 0M11-17L${11 + stride} 0M14-17L${14 - stride} 0M-18-21Q-31-24 ${-28 + stride / 2}-42"
      fill="none" stroke-width="3.6"/></g>`;
}

export const drivewayScene: Scene = {
  drawBackground: () => `
    ${defineGradient("sky", ["#121a3f", "#2f3570", "#7c5583", "#e58b6b", "#fbc581"])}
    ${defineGradient("wall", ["#5b5a6c", "#77727a"])}${defineGradient("roof", ["#3a3752", "#232234"])}
    ${defineGradient("room", ["#ffe9ae", "#f5a947"])}${defineGradient("lawn", ["#23372c", "#1c3122", "#101f17"])}
    ${defineGradient("drive", ["#7a716d", "#4d4b58", "#343544"])}${defineGlow("lamp", "#ffc877")}
    ${drawSky()}${drawGround()}${drawHouse()}
    ${drawFoliage(312, 354, 76, 22, LAMPLIT_LEAF_SHADES)}${drawFoliage(490, 346, 24, 26, LAMPLIT_LEAF_SHADES)}
    ${drawFoliage(772, 346, 42, 30, LAMPLIT_LEAF_SHADES)}
    <path d="M78 420Q92 330 84 220H104Q102 330 118 420ZM876 390 882 250H896L902 390Z" fill="#0e1216"/>
    ${drawFoliage(84, 190, 140, 128, NIGHT_LEAF_SHADES)}${drawFoliage(892, 220, 108, 116, NIGHT_LEAF_SHADES)}
    ${drawFoliage(30, 505, 130, 60, NIGHT_LEAF_SHADES)}`,
  drawMovingPart: drawCat,
};
