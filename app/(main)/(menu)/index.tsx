export { WhereToGoScreen as default } from '@/components/search/WhereToGoScreen';
