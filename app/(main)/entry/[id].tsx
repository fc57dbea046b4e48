export { EntryScreen as default } from '@/components/journal/form/EntryScreen';
