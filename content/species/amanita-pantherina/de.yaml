description: Ein brauner Wulstling mit reinweißen Flocken und gerandeter Knolle, giftiger als der Fliegenpilz. Nahe Verwandte im Westen Nordamerikas trugen lange denselben Namen und sind ebenso gefährlich.
features:
  cap: 5–12 cm, ocker- bis dunkelbraun, mit kleinen weißen, abwaschbaren Flocken. Rand meist gerieft, nicht aber bei jungen Pilzen und Gebirgsformen.
  gills: Weiß, gedrängt und frei, ohne rötliche Flecken.
  stem: 6–12 cm, weiß, mit glattem, ungerieftem Ring. Knolle mit wulstigem Rand („Bergsteigersöckchen“), darüber oft ein bis zwei Gürtel.
  sporePrint: Weiß.
  flesh: Weiß und auch in Madengängen weiß bleibend. Riecht schwach nach Rettich.
habitat: In Laub- und Nadelwäldern, besonders auf trockenem Sandboden bei Eichen oder Kiefern.
toxicity:
  effect: Hohe Gehalte an Ibotensäure und Muscimol verursachen Delirium, Krämpfe und Koma. Die Atmung kann aussetzen, und einzelne Vergiftungen enden tödlich.
  onset: Meist nach 30 Minuten bis 3 Stunden, beginnend mit Schwindel und einem rauschartigen Zustand.
lookAlikes:
  macrolepiota-procera: Der Pantherpilz hat abwischbare weiße Flocken auf braunem Hut und einen weißen Stiel mit festem Ring. Der Parasol hat festsitzende braune Schuppen auf hellem Hut und einen genatterten Stiel mit verschiebbarem Ring.
