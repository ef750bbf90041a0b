export { SpeciesDetailScreen as default } from '@/screens/species/SpeciesDetailScreen';
