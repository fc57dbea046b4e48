description: Ein fleischiger Risspilz des Frühsommers, der weiß beginnt und langsam ziegelrot anläuft. Er enthält tödliche Mengen Muskarin und wird irrtümlich als Maipilz gesammelt.
features:
  cap: 3–9 cm, kegelig bis glockig, radialfaserig und einreißend; weißlich, dann strohgelb und ziegelrot.
  gills: Schmal angewachsen; weißlich, dann olivbraun, auf Druck rötend.
  stem: 4–10 cm, weiß und fest, im Alter und auf Druck rötend, ohne Ring.
  sporePrint: Trüb ockerbraun.
  flesh: Weiß, nur langsam rötend. Riecht jung obstartig, später unangenehm; nie mehlig.
habitat: Unter Buchen, Linden und Hainbuchen auf Kalk, in Wäldern, Parks und an grasigen Wegrändern.
toxicity:
  effect: Große Mengen Muskarin verursachen starke Schweißausbrüche, Speichelfluss, enge Pupillen und langsamen Puls. Ohne Gegenmittel kann Herz- oder Lungenversagen zum Tod führen.
  onset: Nach wenigen Minuten bis 2 Stunden. Wähle sofort den Notruf.
lookAlikes: {}
