export { ForestScreen as default } from '@/components/forest/ForestScreen';
