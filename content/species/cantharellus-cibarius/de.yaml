description: Ein dottergelber Pilz mit stumpfen, gegabelten Leisten statt Lamellen. Er wächst langsam und kehrt viele Jahre an dieselbe moosige Stelle zurück.
features:
  cap: 3–10 cm, gewölbt, später flach trichterförmig mit welligem Rand; gleichmäßig dottergelb, glatt und trocken.
  gills: Dicke, niedrige Leisten, gegabelt und queraderig verbunden, am Stiel herablaufend; fest mit dem Hutfleisch verwachsen.
  stem: 3–8 cm, voll, nach unten verjüngt, hutfarben; ohne Ring oder Schleier.
  sporePrint: Cremefarben bis blassgelb.
  flesh: Weißlich mit gelber Randzone, fest und längsfaserig; riecht nach Aprikosen.
habitat: Gesellig auf sauren, nährstoffarmen Böden in Moos oder dünner Streu unter Nadelbäumen, Buchen, Eichen und Birken; nie büschelig an Holz. In Nordamerika steht der Name für mehrere nahe Verwandte.
lookAlikes:
  cortinarius-rubellus: Der Spitzgebuckelte Raukopf hat einen spitzen orangebraunen Hut, echte, rostbraun werdende Lamellen, gelbliche Schleierbänder am Stiel und rostbraune Sporen. Der Pfifferling hat stumpfe, herablaufende Leisten, keinen Schleier und helle Sporen. Beide wachsen im selben Moos.
  cortinarius-orellanus: Der Orangefuchsige Raukopf hat einen filzigen orangebraunen Hut, breite rostfarbene Lamellen, die am Stiel enden, und rostbraune Sporen. Der Pfifferling ist gelb und hat niedrige, gegabelte, herablaufende Leisten und helle Sporen.
  omphalotus-olearius: Der Ölbaumtrichterling hat dünne, gedrängte Lamellen und oranges Fleisch und wächst büschelig an Holz oder vergrabenen Wurzeln. Der Pfifferling hat stumpfe, gegabelte Leisten und weißliches Fleisch und wächst auf dem Boden.
  omphalotus-illudens: Der Leuchtende Ölbaumpilz bildet große Büschel an Stümpfen und Wurzeln und hat scharfe, ungegabelte Lamellen und oranges Fleisch. Der Pfifferling steht auf dem Boden und hat stumpfe, gegabelte Leisten und weißliches Fleisch.
  hygrophoropsis-aurantiaca: Der Falsche Pfifferling ist weich und biegsam, mit dünnen, gedrängten, kräftig orangen Lamellen und orange getöntem Fleisch. Der Pfifferling ist fest, mit dicken gelben Leisten, weißlichem Fleisch und Aprikosengeruch.
  turbinellus-floccosus: Turbinellus floccosus ist ein tiefer, hohler Trichter, innen grob orange geschuppt und außen cremefarben gerunzelt. Der Pfifferling ist vollfleischig, oben glatt und gleichmäßig gelb.
