export function getButton(app, name) {
  return app.page.getByRole('button', { name, exact: true });
}

export function getField(app, name) {
  return app.page.getByRole('textbox', { name, exact: true });
}

export function confirmDialog(app, name) {
  return app.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

/** `source` is the label of the Camera or the Gallery button. */
export async function addPhotos(app, buffers, source = 'Gallery') {
  const fileChooser = app.page.waitForEvent('filechooser');
  await getButton(app, source).click();
  const files = buffers.map((buffer) => ({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer }));
  await (await fileChooser).setFiles(files);
}
