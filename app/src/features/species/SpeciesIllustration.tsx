import type { SpeciesGroup } from '@shotline/core/species/species';
import { Image, type ImageStyle } from 'expo-image';
import type { ReactNode } from 'react';
import anemonefish from '../../../assets/species/anemonefish.jpg';
import cephalopod from '../../../assets/species/cephalopod.jpg';
import cnidarian from '../../../assets/species/cnidarian.jpg';
import crustacean from '../../../assets/species/crustacean.jpg';
import echinoderm from '../../../assets/species/echinoderm.jpg';
import eel from '../../../assets/species/eel.jpg';
import fish from '../../../assets/species/fish.jpg';
import mammal from '../../../assets/species/mammal.jpg';
import mollusc from '../../../assets/species/mollusc.jpg';
import ray from '../../../assets/species/ray.jpg';
import seahorse from '../../../assets/species/seahorse.jpg';
import shark from '../../../assets/species/shark.jpg';
import turtle from '../../../assets/species/turtle.jpg';
import worm from '../../../assets/species/worm.jpg';

const ILLUSTRATIONS: Record<SpeciesGroup, number> = {
  fish,
  anemonefish,
  eel,
  seahorse,
  shark,
  ray,
  turtle,
  mammal,
  cephalopod,
  mollusc,
  crustacean,
  echinoderm,
  cnidarian,
  worm,
};

export function SpeciesIllustration({ group, style }: { group: SpeciesGroup; style: ImageStyle }): ReactNode {
  return <Image source={ILLUSTRATIONS[group]} accessibilityLabel="" style={style} />;
}
