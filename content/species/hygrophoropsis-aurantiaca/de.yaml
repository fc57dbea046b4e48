description: Ein weicher oranger Trichter der Nadelstreu, der von oben wie ein Pfifferling wirkt. Unterseits trägt er dünne, mehrfach gegabelte Lamellen.
features:
  cap: 2–8 cm, flach trichterförmig mit eingerolltem Rand, feinfilzig, orange mit dunklerer Mitte.
  gills: Dünn, gedrängt, mehrfach gegabelt, kräftig orange, herablaufend.
  stem: 3–6 cm, schlank, biegsam, orange, zur Basis hin bräunlich.
  sporePrint: Weiß bis cremefarben.
  flesh: Weich, dünn, gelblich bis blassorange; ohne Aprikosengeruch.
habitat: Auf Nadelstreu, morschem Nadelholz und Holzhäckseln sowie in Heiden.
toxicity:
  effect: Verursacht bei manchen Menschen Übelkeit, Krämpfe und Durchfall, möglicherweise durch den hohen Gehalt am Zuckeralkohol Arabit.
  onset: Nach 30 Minuten bis 4 Stunden.
lookAlikes:
  omphalotus-illudens: Der Falsche Pfifferling ist klein und filzig und hat mehrfach gegabelte Lamellen. Der Leuchtende Ölbaumpilz ist viel größer, hat ungegabelte Lamellen und bildet dichte Büschel an Laubholz.
