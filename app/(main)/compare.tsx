export { CompareScreen as default } from '@/components/species/CompareScreen';
