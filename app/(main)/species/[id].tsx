export { SpeciesDetailScreen as default } from '@/components/species/SpeciesDetailScreen';
