description: Ein dottergelber Pilz mit stumpfen, gegabelten Leisten statt Lamellen. Er wächst langsam und kehrt viele Jahre an dieselbe moosige Stelle zurück.
features:
  cap: 3–10 cm, gewölbt, später flach trichterförmig mit welligem Rand; gleichmäßig dottergelb, glatt und trocken.
  gills: Dicke, niedrige Leisten, gegabelt und queraderig verbunden, am Stiel herablaufend; fest mit dem Hutfleisch verwachsen.
  stem: 3–8 cm, voll, nach unten verjüngt, hutfarben; ohne Ring oder Schleier.
  sporePrint: Cremefarben bis blassgelb.
  flesh: Weißlich mit gelber Randzone, fest und längsfaserig; riecht nach Aprikosen.
habitat: Gesellig auf sauren, nährstoffarmen Böden in Moos oder dünner Streu unter Nadelbäumen, Buchen, Eichen und Birken; nie büschelig an Holz.
lookAlikes: {}
