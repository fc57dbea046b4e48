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
  amanita-rubescens: Der Pantherpilz hat reinweiße Flocken, einen glatten Ring, eine gerandete Knolle und weiß bleibendes Fleisch. Der Perlpilz hat graue bis rötliche Flocken, einen gerieften Ring, keinen Knollenrand und an Verletzungen rötendes Fleisch.
  macrolepiota-procera: Der Pantherpilz hat abwischbare weiße Flocken auf braunem Hut und einen weißen Stiel mit festem Ring. Der Parasol hat festsitzende braune Schuppen auf hellem Hut und einen genatterten Stiel mit verschiebbarem Ring.
  amanita-fulva: Beide haben einen gerieften Hutrand, und der Pantherpilz kann Flocken und Ring verlieren. Sein Stiel endet in einer gerandeten Knolle; der Rotbraune Scheidenstreifling steckt ohne Knolle in einer lockeren, rostfleckigen Scheide.
  amanita-gemmata: Der Pantherpilz ist braun und behält meist seinen Ring; der Narzissengelbe Wulstling ist blassgelb und verliert ihn früh. Es gibt Übergangsformen, und beide enthalten dieselben Nervengifte.
