description: Ein krauser brauner Trichter auf leuchtend orangegelbem Stiel, unterseits nur schwach geadert. Die Art bildet große Kolonien auf nassem, kalkreichem Boden.
features:
  cap: 2–6 cm, dünn, auf orangem Grund braun, mit krausem Rand und oft durchbohrter Mitte.
  gills: Fast glatt oder flach geadert, gelb bis rosaorange.
  stem: 3–8 cm, hohl, gefurcht, leuchtend orangegelb; ohne Schleier.
  sporePrint: Cremefarben bis blass lachsfarben.
  flesh: Dünn, biegsam und gelblich; riecht kräftig nach Mirabellen.
habitat: Im Moos unter Kiefern und Fichten auf feuchtem Kalkboden, an Quellen und Moorrändern.
lookAlikes:
  cortinarius-rubellus: Der Spitzgebuckelte Raukopf hat einen spitzen Hut, breite rostbraune Lamellen und einen vollen, gebänderten Stiel. Die Gelbe Kraterelle hat einen dünnen Trichterhut, eine fast glatte Unterseite und einen hohlen Stiel.
