description: Dünne, ledrige Fächer mit braunen, grauen und blauen Zonen und hellem Rand. Sie gehört zu den häufigsten Zersetzern von Laubholz und ist das ganze Jahr zu finden.
features:
  cap: 3–8 cm, dachziegelig oder in Rosetten, mit abwechselnd samtigen und seidig glänzenden, kontrastreichen Zonen.
  gills: Winzige weiße bis cremefarbene Poren, drei bis fünf je Millimeter.
  stem: Fehlt; mit verschmälerter Basis angewachsen.
  sporePrint: Weiß bis blassgelb.
  flesh: Weiß, zäh und 1–3 mm dick; kaum Geruch.
habitat: An Stümpfen, Stämmen und abgefallenen Ästen fast aller Laubbäume.
lookAlikes:
  hapalopilus-rutilans: Der Zimtfarbene Weichporling ist dick, weich und ungezont, mit zimtbraunen Poren und ebensolchem Fleisch. Die Schmetterlingstramete ist dünn, ledrig und scharf gezont, mit weißen Poren und weißem Fleisch.
