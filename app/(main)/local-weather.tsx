export { LocalWeatherScreen as default } from '@/components/weather/LocalWeatherScreen';
