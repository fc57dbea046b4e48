description: Ein großer, schwerer Röhrling der Hemlocktannenwälder mit der Statur eines Steinpilzes. Diese Ähnlichkeit führt im Nordosten Nordamerikas fast jedes Jahr zu Vergiftungen.
features:
  cap: 8–20 cm, gewölbt mit eingerolltem Rand, trocken, gelb- bis zimtbraun.
  gills: Sehr feine blassgelbe Poren, auf Druck langsam blaugrün, später braun.
  stem: 7–12 cm, dick, cremefarben bis blassgelb mit rötlichen Spuren; glatt oder nur ganz oben genetzt.
  sporePrint: Olivbraun.
  flesh: Blassgelb und sehr fest, schwach und manchmal nur stellenweise blauend; selten madig.
habitat: Bei der Kanadischen Hemlocktanne, von den Großen Seen bis Neuengland und Ostkanada.
toxicity:
  effect: Ein unbekanntes Gift verursacht auch nach dem Garen stundenlange heftige Brechdurchfälle. Der Flüssigkeitsverlust kann eine Behandlung im Krankenhaus erfordern.
  onset: Meist nach 2–4 Stunden.
lookAlikes: {}
