description: Ein kleiner brauner Pilz mit auffälligem, gerieftem Ring in der Mitte des dünnen Stiels. Nordamerikanische Funde enthalten dieselben Gifte wie der Grüne Knollenblätterpilz.
features:
  cap: 1–3 cm, orangebraun, trocken ocker; kegelig, dann flach, oft runzelig, am Rand gerieft.
  gills: Schmal angewachsen, blass ocker, dann rostbraun.
  stem: 2–6 cm, dünn, unten dunkler braun, mit dickem, gerieftem Ring, der sich löst und abfallen kann.
  sporePrint: Rostbraun.
  flesh: Sehr dünn und bräunlich. Fast geruchlos.
habitat: Auf Holzhäcksel, Kompost und nährstoffreichem Boden in Gärten, Rasen und an Waldwegen.
toxicity:
  effect: Amatoxine können tödliches Leberversagen verursachen. Trocknen und Kochen zerstören sie nicht.
  onset: Brechdurchfall meist nach 6–24 Stunden, Leberversagen Tage später. Wähle den Notruf, ohne auf Symptome zu warten.
lookAlikes:
  psilocybe-semilanceata: Der Runzelige Glockenschüppling hat rostbraune Lamellen und Sporen und einen Ring, der abfallen kann. Der Spitzkegelige Kahlkopf hat eine Hutpapille, purpurbraune Sporen und keinen Ring. Beide sind giftig, der Glockenschüppling kann töten.
  marasmius-oreades: Der Runzelige Glockenschüppling hat rostbraune Lamellen und Sporen und einen brüchigen, beringten Stiel. Der Nelkenschwindling hat cremefarbene Lamellen, weiße Sporen und einen zähen, ringlosen Stiel.
  galerina-marginata: Der Runzelige Glockenschüppling hat einen dicken, gerieften, losen Ring. Der Gifthäubling ist meist größer, mit dünnem, vergänglichem Ring und silbrig überfasertem Stiel. Beide wachsen auf Holzhäcksel und sind tödlich giftig.
