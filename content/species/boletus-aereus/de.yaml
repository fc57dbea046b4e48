description: Der Steinpilz warmer Eichenwälder, mit samtigem Hut so dunkel wie Bitterschokolade. Am Mittelmeer ist er häufig, nördlich der Alpen selten und oft geschützt.
features:
  cap: 8–25 cm, trocken und samtig, schwarzbraun, bronze- oder ockerfarben marmoriert.
  gills: Sehr feine Poren, lange weiß, dann grüngelb; nicht blauend.
  stem: 6–15 cm, bauchig, leder- bis mittelbraun, oben mit feinem, engem Netz.
  sporePrint: Olivbraun.
  flesh: Sehr fest, bis unter die Huthaut weiß, unveränderlich; Geruch pilzig.
habitat: Sonnige, lichte Wälder mit Eiche, Korkeiche und Edelkastanie sowie Macchie.
lookAlikes:
  rubroboletus-satanas: Der Satansröhrling hat einen kalkweißen Hut, rote Poren und blauendes Fleisch. Der Schwarzhütige Steinpilz hat einen schwarzbraunen Hut, weiße bis gelbe Poren und unveränderliches Fleisch.
  tylopilus-felleus: Der Gallenröhrling hat einen helleren Hut, rosa werdende Poren und ein grobes dunkles Netz. Der Schwarzhütige Steinpilz hat gelb werdende Poren und ein feines, enges Netz.
