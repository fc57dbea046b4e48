import { number, object } from 'yup';

export const coordinatesSchema = object({
  lat: number().required().min(-90).max(90),
  lon: number().required().min(-180).max(180),
});
