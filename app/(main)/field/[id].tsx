export { FieldScreen as default } from '@/components/field/FieldScreen';
