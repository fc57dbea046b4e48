description: Ein sehr veränderlicher Wulstling, dessen Fleisch an Verletzungen langsam weinrötlich wird. Verwechslungen mit dem Pantherpilz führen jedes Jahr zu schweren Vergiftungen.
features:
  cap: 5–15 cm, fleischfarben bis rotbraun, mit grauen oder rötlichen Flocken; Rand ungerieft.
  gills: Weiß, gedrängt und frei, im Alter rotfleckig.
  stem: 6–15 cm, weiß, rötlich überlaufen, mit großem, oberseits gerieftem Ring. Knolle ohne Randwulst und Scheide.
  sporePrint: Weiß.
  flesh: Weiß, langsam rötend, am deutlichsten in Madengängen der Stielbasis. Fast geruchlos.
habitat: Häufig in Laub- und Nadelwäldern und Parks, besonders auf saurem Boden.
toxicity:
  effect: 'Roh oder ungenügend gegart giftig: Das hitzeempfindliche Eiweiß Rubescenslysin reizt Magen und Darm und zerstört rote Blutkörperchen.'
  onset: Übelkeit und Erbrechen meist binnen 4 Stunden. Verwirrtheit oder Benommenheit weist auf den Pantherpilz hin und ist ein Notfall.
lookAlikes: {}
