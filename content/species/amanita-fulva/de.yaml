description: Ein schlanker, zerbrechlicher Wulstling mit kammartig gerieftem Hutrand und ohne Ring. Tödliche Wulstlinge, die ihren Ring verloren haben, können sehr ähnlich aussehen.
features:
  cap: 4–9 cm, orangebraun mit dunklerem Buckel, meist kahl; Rand tief gerieft.
  gills: Weiß bis creme, gedrängt und frei.
  stem: 7–14 cm, weißlich bis blass fuchsig, hohl, ohne Ring und Knolle, in hoher, rostfleckiger Scheide.
  sporePrint: Weiß.
  flesh: Weiß, dünn und weich, unveränderlich. Ohne besonderen Geruch.
habitat: Auf saurem, oft moorigem Boden, besonders bei Birken und Kiefern.
toxicity:
  effect: 'Roh oder ungenügend gegart giftig: Hitzeempfindliche Hämolysine reizen Magen und Darm und können rote Blutkörperchen schädigen.'
  onset: Übelkeit und Erbrechen meist binnen 4 Stunden. Ein späterer Beginn kann auf einen tödlichen Knollenblätterpilz hinweisen. Ein früher Beginn schließt das nicht aus; ruf deshalb immer den Giftnotruf an.
lookAlikes: {}
