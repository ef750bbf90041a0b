import { icons } from '@iconify-json/game-icons';
import sharp from 'sharp';

const WATER_PALETTES = [
  ['#5fd8e6', '#1287b5', '#083b63'],
  ['#6fe0cf', '#139a9e', '#06424f'],
  ['#58b9f0', '#1565b8', '#0a2558'],
] as const;
const CORAL_COLORS = ['#ff8a65', '#f06292', '#ffd166', '#b388ff', '#4dd0a1'];

/** game-icons.net has no whole shark. */
const SHARK_ICON = {
  body: `<path fill="currentColor" fill-rule="evenodd" d="M-40 268q70-52 200-60q22-56 74-84q-12 48 4 86q70 8 138 28l24-24
    l2 30q22 6 40 6q40-66 106-98q-34 56-56 116q8 36 30 66q-50-18-80-56q-24 0-44 6l4 28l-32-22q-30 8-58 12l12 32l-48-26
    q-50 8-96 8q14 46 52 80q-76-20-112-82q-56-4-92-14l22-12l-48 4q-30-10-42-24zM24 254a7 7 0 1 0 .1 0zM92 250q8 22 0 44h4
    q10-22 0-44zM106 248q8 23 0 46h4q10-23 0-46zM120 246q8 24 0 48h4q10-24 0-48z"/>`,
};

/** Draws a game-icons.net icon (CC BY 3.0) with its top left corner at (x, y). */
function drawIcon(iconName: string, x: number, y: number, size: number, color: string, opacity = 1): string {
  const icon = iconName === 'shark' ? SHARK_ICON : icons.icons[iconName];
  if (!icon) throw new Error(`iconName "${iconName}" is not in @iconify-json/game-icons`);
  return `<g color="${color}" opacity="${opacity}" transform="translate(${x} ${y}) scale(${size / 512})">${icon.body}</g>`;
}

function drawRepeated(count: number, drawItem: (index: number) => string): string {
  return Array.from({ length: count }, (_value, index) => drawItem(index)).join('');
}

function renderJpeg(width: number, height: number, body: string): Promise<Buffer> {
  return sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${body}</svg>`))
    .jpeg({ quality: 92 })
    .toBuffer();
}

/** A reef scene around `iconName`. `variant` selects the palette and the layout. */
export function createUnderwaterPicture(iconName: string, variant: number): Promise<Buffer> {
  const [surfaceColor, middleColor, deepColor] = WATER_PALETTES[variant % WATER_PALETTES.length] ?? WATER_PALETTES[0];
  const getOffset = (index: number, range: number): number =>
    Math.abs(Math.sin((variant + 1) * 91.7 + index * 37.3) * 10_000) % range;
  return renderJpeg(
    1200,
    900,
    `<linearGradient id="water" x2="0.15" y2="1"><stop stop-color="${surfaceColor}"/>
      <stop offset="0.5" stop-color="${middleColor}"/><stop offset="1" stop-color="${deepColor}"/></linearGradient>
    <linearGradient id="ray" x2="0" y2="1"><stop stop-color="#fff" stop-opacity="0.3"/>
      <stop offset="1" stop-color="#fff" stop-opacity="0"/></linearGradient>
    <rect width="1200" height="900" fill="url(#water)"/>` +
      drawRepeated(
        6,
        (index) => `<path d="M${index * 170 + getOffset(index, 120)} 0h50l230 700h-150z" fill="url(#ray)"/>`,
      ) +
      drawRepeated(16, (index) =>
        drawIcon(
          'tropical-fish',
          getOffset(index + 10, 1150),
          60 + getOffset(index + 40, 480),
          26 + getOffset(index, 30),
          index % 3 ? '#fff' : '#ffd166',
          0.45,
        ),
      ) +
      drawRepeated(
        14,
        (index) =>
          `<circle cx="${getOffset(70, 1000) + getOffset(index + 71, 90)}" cy="${index * 38}" r="${3 + getOffset(index, 8)}" fill="#fff" opacity="0.3"/>`,
      ) +
      `<path d="M0 720q200-130 420-30t400-20t380 10V900H0z" fill="${deepColor}" opacity="0.55"/>` +
      drawIcon(iconName, 260 + getOffset(5, 180), 130, 520, '#06263b', 0.9) +
      drawRepeated(9, (index) =>
        drawIcon(
          index % 3 ? 'coral' : 'algae',
          index * 140 - 50,
          680 + getOffset(index + 90, 60),
          200,
          CORAL_COLORS[(index + variant) % CORAL_COLORS.length] ?? deepColor,
          0.9,
        ),
      ) +
      '<path d="M0 850q300-50 600 0t600-10V900H0z" fill="#06263b"/>',
  );
}

/** A product shot of `iconName` on a pastel gradient. `hue` is in degrees. */
export function createGearPicture(iconName: string, hue: number): Promise<Buffer> {
  return renderJpeg(
    1080,
    900,
    `<linearGradient id="backdrop" x2="1" y2="1"><stop stop-color="hsl(${hue},70%,94%)"/>
      <stop offset="1" stop-color="hsl(${hue},55%,80%)"/></linearGradient>
    <rect width="1080" height="900" fill="url(#backdrop)"/>
    <ellipse cx="540" cy="720" rx="240" ry="24" fill="#14384a" opacity="0.12"/>` +
      drawIcon(iconName, 295, 195, 490, '#14384a'),
  );
}
