import { fileURLToPath } from 'node:url';
import type { SpeciesGroup } from '@shotline/core/species/species';
import sharp from 'sharp';
import { createUnderwaterPicture } from '../seed/pictures.ts';

const ICON_NAMES: Record<SpeciesGroup, string> = {
  fish: 'tropical-fish',
  anemonefish: 'clownfish',
  eel: 'eel',
  seahorse: 'seahorse',
  shark: 'shark',
  ray: 'manta-ray',
  turtle: 'sea-turtle',
  mammal: 'dolphin',
  cephalopod: 'octopus',
  mollusc: 'spiral-shell',
  crustacean: 'crab',
  echinoderm: 'sea-star',
  cnidarian: 'coral',
  worm: 'earth-worm',
};

for (const [index, [group, iconName]] of Object.entries(ICON_NAMES).entries()) {
  await sharp(await createUnderwaterPicture(iconName, index))
    .resize(900)
    .jpeg({ quality: 72, mozjpeg: true })
    .toFile(fileURLToPath(new URL(`../../app/assets/species/${group}.jpg`, import.meta.url)));
}
