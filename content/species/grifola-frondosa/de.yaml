description: Eine Rosette aus vielen kleinen graubraunen Hütchen, die wie ein aufgeplustertes Huhn am Fuß alter Eichen sitzt. Sie kehrt über Jahre am selben Baum wieder.
features:
  cap: Büschel von 20–50 cm aus spatelförmigen, je 2–7 cm breiten Hütchen, graubraun und radial gestreift.
  gills: Kleine weiße, an den Ästen herablaufende Poren; nicht schwärzend.
  stem: Ein dicker weißer Strunk, der sich vielfach verzweigt.
  sporePrint: Weiß.
  flesh: Weiß und faserig, unveränderlich; riecht hefeartig, im Alter säuerlich.
habitat: Am Fuß alter lebender Eichen und an ihren Stümpfen, seltener an Edelkastanie, Buche oder Ahorn.
lookAlikes:
  meripilus-giganteus: Der Riesenporling hat viel breitere Fächer, und seine Poren schwärzen bei Berührung. Der Klapperschwamm hat kleine Hütchen und hell bleibende Poren.
