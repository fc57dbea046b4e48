export { EncyclopediaScreen as default } from '@/components/species/EncyclopediaScreen';
