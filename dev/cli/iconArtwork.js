/** The app icon and its variants as SVG: three hanging bulbs, one with a waveform as its filament. */
import { colors } from '../../constants/tokens';

export const CANVAS_SIZE = 1024;

const CENTER = CANVAS_SIZE / 2;

// Android crops an adaptive icon and a splash image to at most the central two thirds.
const ADAPTIVE_SCALE = 0.6;
const SPLASH_SCALE = 0.52;
const SPLASH_MASK_RADIUS = CANVAS_SIZE / 3;

// gradient: the glass colors at the core, halfway and the rim. The rim's color is also the glow's.
const BULBS = [
  { id: 'left', x: 212, y: 410, radius: 108, gradient: ['#FFFFFF', '#FF9CC0', '#FF2D78'] },
  { id: 'right', x: 812, y: 346, radius: 108, gradient: ['#FFFFFF', '#D2ADFF', '#9B4DFF'] },
  { id: 'center', x: 512, y: 648, radius: 214, gradient: ['#F2FFFC', '#9CFBEA', '#14D9BE'] },
];

const WAVEFORM_COLOR = '#064A44';
const WAVEFORM_BAR_HEIGHTS = [44, 128, 216, 104, 44];
const WAVEFORM_BAR_SPACING = 58;
const WAVEFORM_BAR_WIDTH = 32;

// Shapes of a bulb of radius 1 that is centered on the origin.
const GLASS_PATH =
  'M-.34,-1.2 H.34 C.34,-1 .42,-.92 .574,-.819 A1,1 0 1 1 -.574,-.819 C-.42,-.92 -.34,-1 -.34,-1.2Z';
const SOCKET_PATH = 'M-.39,-1.25 V-1.56 Q-.39,-1.76 -.19,-1.76 H.19 Q.39,-1.76 .39,-1.56 V-1.25Z';
const SOCKET_TOP = 1.7;

function defineBulbGradients({ id, gradient: [coreColor, middleColor, rimColor] }) {
  return `
    <radialGradient id="glass-${id}" gradientUnits="userSpaceOnUse" cx="0" cy="0" r="1.08">
      <stop offset=".2" stop-color="${coreColor}"/>
      <stop offset=".58" stop-color="${middleColor}"/>
      <stop offset="1" stop-color="${rimColor}"/>
    </radialGradient>
    <radialGradient id="glow-${id}">
      <stop offset=".15" stop-color="${rimColor}" stop-opacity=".85"/>
      <stop offset=".32" stop-color="${rimColor}" stop-opacity=".42"/>
      <stop offset=".52" stop-color="${rimColor}" stop-opacity=".18"/>
      <stop offset=".76" stop-color="${rimColor}" stop-opacity=".05"/>
      <stop offset="1" stop-color="${rimColor}" stop-opacity="0"/>
    </radialGradient>`;
}

function drawWaveform(color) {
  const { x, y } = BULBS.at(-1);
  const centerIndex = (WAVEFORM_BAR_HEIGHTS.length - 1) / 2;
  const bars = WAVEFORM_BAR_HEIGHTS.map(
    (height, index) =>
      `M${x + (index - centerIndex) * WAVEFORM_BAR_SPACING},${y - height / 2} v${height}`,
  );
  return `<path d="${bars.join(' ')}" stroke="${color}" stroke-width="${WAVEFORM_BAR_WIDTH}" stroke-linecap="round"/>`;
}

const DEFINITIONS = `
  ${BULBS.map(defineBulbGradients).join('')}
  <linearGradient id="socket">
    <stop offset="0" stop-color="${colors.textMuted}"/>
    <stop offset=".4" stop-color="${colors.textPrimary}"/>
    <stop offset="1" stop-color="${colors.textMuted}"/>
  </linearGradient>
  <radialGradient id="fade">
    <stop offset=".74" stop-color="${colors.white}"/>
    <stop offset="1" stop-color="${colors.black}"/>
  </radialGradient>
  <mask id="splash">
    <circle cx="${CENTER}" cy="${CENTER}" r="${SPLASH_MASK_RADIUS}" fill="url(#fade)"/>
  </mask>
  <mask id="waveform">
    <rect y="-100%" width="100%" height="200%" fill="${colors.white}"/>
    ${drawWaveform(colors.black)}
  </mask>`;

function drawGlow({ id, x, y, radius }, spread) {
  const style = 'mix-blend-mode: screen';
  return `<circle cx="${x}" cy="${y}" r="${radius + spread}" fill="url(#glow-${id})" style="${style}"/>`;
}

function drawBulb({ x, y, radius }, { cordColor, cordWidth, socketFill, glassFill }) {
  return `
    <path d="M${x},${-CANVAS_SIZE} V${y - radius * SOCKET_TOP}" stroke="${cordColor}" stroke-width="${cordWidth}"/>
    <g transform="translate(${x} ${y}) scale(${radius})">
      <path d="${GLASS_PATH}" fill="${glassFill}"/>
      <path d="${SOCKET_PATH}" fill="${socketFill}"/>
    </g>`;
}

function drawLitBulb(bulb) {
  return drawBulb(bulb, {
    cordColor: colors.textMuted,
    cordWidth: 11,
    socketFill: 'url(#socket)',
    glassFill: `url(#glass-${bulb.id})`,
  });
}

function drawSilhouette(bulb) {
  const { white } = colors;
  return drawBulb(bulb, { cordColor: white, cordWidth: 22, socketFill: white, glassFill: white });
}

function drawGlows(spread) {
  return BULBS.map((bulb) => drawGlow(bulb, spread)).join('');
}

function scaleFromCenter(scale, content) {
  const offset = CENTER * (1 - scale);
  return `<g transform="translate(${offset} ${offset}) scale(${scale})">${content}</g>`;
}

function buildSvg(content) {
  return `<svg width="${CANVAS_SIZE}" height="${CANVAS_SIZE}"><defs>${DEFINITIONS}</defs>${content}</svg>`;
}

const background = `<rect width="100%" height="100%" fill="${colors.background}"/>`;
const wideGlows = drawGlows(430);
const narrowGlows = drawGlows(270);
const litBulbs = BULBS.map(drawLitBulb).join('') + drawWaveform(WAVEFORM_COLOR);
const silhouettes = `<g mask="url(#waveform)">${BULBS.map(drawSilhouette).join('')}</g>`;

export const SVG_BY_FILE_NAME = {
  'icon.png': buildSvg(background + wideGlows + litBulbs),
  'adaptive-background.png': buildSvg(background + scaleFromCenter(ADAPTIVE_SCALE, wideGlows)),
  'adaptive-foreground.png': buildSvg(scaleFromCenter(ADAPTIVE_SCALE, litBulbs)),
  'adaptive-monochrome.png': buildSvg(scaleFromCenter(ADAPTIVE_SCALE, silhouettes)),
  'splash.png': buildSvg(
    `<g mask="url(#splash)">${scaleFromCenter(SPLASH_SCALE, narrowGlows + litBulbs)}</g>`,
  ),
};
