export { PoisoningScreen as default } from '@/components/poisoning/PoisoningScreen';
