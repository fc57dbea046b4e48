/* On a phone, SVG text uses the system font; a browser defaults to a serif. */
body {
  font-family: -apple-system, 'Segoe UI', Roboto, sans-serif;
}
