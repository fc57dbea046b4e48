/** Values that must reach no crash report and no log. */
export const PRIVATE_DATA = {
  photo: '/9j/4AAQSkZJRgABAQAAAQABAAD',
  note: 'Behind the fallen beech',
  email: 'forager@example.com',
  lat: '49.71234',
  lon: '11.28765',
};

/** Holds every private value, partly on lines that look like stack frames. */
export const PRIVATE_MESSAGE = [
  `Cannot save ${JSON.stringify(PRIVATE_DATA)}`,
  `    at ${PRIVATE_DATA.note} (${PRIVATE_DATA.lat},${PRIVATE_DATA.lon}:12:30)`,
  `${PRIVATE_DATA.email}/finds/index.js:1:2`,
  `data:image/jpeg;base64,${PRIVATE_DATA.photo}`,
].join('\n');

/** Returns the PRIVATE_DATA keys whose value occurs in `text`. */
export function findLeakedFields(text) {
  return Object.keys(PRIVATE_DATA).filter((key) => text.includes(PRIVATE_DATA[key]));
}
