/* On a phone, SVG text uses the system font; a browser defaults to a serif. */
body {
  font-family: -apple-system, 'Segoe UI', Roboto, sans-serif;
}

.coordinate-grid .leaflet-tile {
  box-shadow: inset 1px 1px rgba(128, 128, 128, 0.2);
}

.coordinate-grid .leaflet-tile::before {
  content: attr(data-corner);
  padding: 3px;
  color: rgba(128, 128, 128, 0.7);
  font-size: 9px;
}
