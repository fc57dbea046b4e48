export { WelcomeScreen as default } from '@/components/safety/WelcomeScreen';
