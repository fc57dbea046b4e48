export function setLocation(page, { lat, lon }) {
  return page.context().setGeolocation({ latitude: lat, longitude: lon, accuracy: 10 });
}

export async function denyLocation(page) {
  await page.context().clearPermissions();
  // An empty grant denies every permission instead of prompting for it.
  await page.context().grantPermissions([]);
}
