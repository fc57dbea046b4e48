export { SavedForestsScreen as default } from '@/components/saved/SavedForestsScreen';
