description: Ein kleiner, buttergelber Wulstling mit weißen Hüllresten und flüchtigem Ring. Der Name umfasst mehrere nahe Arten mit stark schwankendem Giftgehalt.
features:
  cap: 3–10 cm, blass- bis ockergelb, mit losen weißen Hüllfetzen und kurz gerieftem Rand.
  gills: Weiß, gedrängt, frei oder schmal angeheftet.
  stem: 5–12 cm, weiß, mit zartem, oft fehlendem Ring und kleiner, niedrig gerandeter Knolle.
  sporePrint: Weiß.
  flesh: Weiß, unter der Huthaut gelblich, unveränderlich. Ohne Kartoffelgeruch.
habitat: Auf saurem Sandboden, vor allem unter Kiefern und Fichten; in milden Gegenden auch im Winter.
toxicity:
  effect: Ibotensäure und Muscimol können Erbrechen, Verwirrtheit, Krämpfe und Koma auslösen. Pilzen dieser Gruppe werden Todesfälle zugeschrieben.
  onset: Meist nach 30 Minuten bis 3 Stunden.
lookAlikes:
  amanita-citrina: Der Narzissengelbe Wulstling hat einen gerieften Hutrand, einen flüchtigen Ring und kaum Geruch. Der Gelbe Knollenblätterpilz hat einen ungerieften Rand, einen dauerhaften Ring, eine viel größere Knolle und Kartoffelgeruch.
