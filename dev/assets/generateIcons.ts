import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp, { type Sharp } from 'sharp';

const ASSET_DIRECTORY = fileURLToPath(new URL('../../app/assets/', import.meta.url));
const logoSvg = await readFile(`${ASSET_DIRECTORY}logo.svg`, 'utf8');

/** Android masks an adaptive icon to its central two thirds. */
const ADAPTIVE_MARGIN = 320;
const ROUNDED_MASK = Buffer.from('<svg width="512" height="512"><rect width="512" height="512" rx="136"/></svg>');

function renderLogo(hiddenElementId?: string): Sharp {
  return sharp(Buffer.from(logoSvg.replace(`id="${hiddenElementId}"`, 'display="none"')));
}

await renderLogo().removeAlpha().toFile(`${ASSET_DIRECTORY}icon.png`);
await renderLogo()
  .resize(512)
  .composite([{ input: ROUNDED_MASK, blend: 'dest-in' }])
  .toFile(`${ASSET_DIRECTORY}logo.png`);
await renderLogo('mark').toFile(`${ASSET_DIRECTORY}adaptive-background.png`);
await renderLogo('tile')
  .extend({
    top: ADAPTIVE_MARGIN,
    right: ADAPTIVE_MARGIN,
    bottom: ADAPTIVE_MARGIN,
    left: ADAPTIVE_MARGIN,
    background: 'transparent',
  })
  .toFile(`${ASSET_DIRECTORY}adaptive-foreground.png`);
