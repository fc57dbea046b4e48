description: Ein leberbrauner Verwandter des Fliegenpilzes mit denselben Giften. In Nordeuropa ist er häufig und hat Menschen vergiftet, die ihn für einen Parasol hielten.
features:
  cap: 8–20 cm, gelb- bis dunkel umbrabraun, mit gelblichen, abwaschbaren Flocken; Rand alt gerieft.
  gills: Weiß bis creme, gedrängt und frei.
  stem: 10–20 cm, weißlich bis gelblich, mit hängendem Ring und warzig gegürtelter Knolle.
  sporePrint: Weiß.
  flesh: Weißlich, direkt unter der Huthaut goldgelb, nie rötend. Fast geruchlos.
habitat: Auf saurem Boden in den Fichtenwäldern Nordeuropas, der Mittelgebirge und Alaskas.
toxicity:
  effect: Ibotensäure und Muscimol verursachen Erbrechen, Verwirrtheit, Halluzinationen und Bewusstlosigkeit.
  onset: Meist nach 30 Minuten bis 4 Stunden.
lookAlikes:
  amanita-rubescens: Der Königsfliegenpilz ist unter der Huthaut goldgelb und rötet nie. Der Perlpilz ist unter der Huthaut weiß bis rosa und verfärbt sich an Verletzungen weinrötlich.
  macrolepiota-procera: Der Königsfliegenpilz hat abwischbare helle Flocken auf braunem Hut und einen festen Ring. Der Parasol hat festsitzende braune Schuppen auf hellem Hut und einen genatterten Stiel mit verschiebbarem Ring.
  amanita-pantherina: Der Königsfliegenpilz hat gelbliche Flocken, Gelb unter der Huthaut und eine warzige Knolle. Der Pantherpilz hat weiße Flocken, weißes Fleisch und eine gerandete Knolle. Beide sind giftig.
