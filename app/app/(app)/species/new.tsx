export { SpeciesEditorScreen as default } from '@/screens/species/SpeciesEditorScreen';
