description: Ein kleiner, fleischrötlicher Schirmling warmer Gegenden mit denselben Giften wie der Grüne Knollenblätterpilz. Von mehreren ebenso tödlichen Verwandten trennt ihn nur das Mikroskop.
features:
  cap: 2–7 cm, gewölbt, dann flach mit niedrigem Buckel; auf weißlichem Grund konzentrisch rosa- bis fuchsbraun geschuppt.
  gills: Weiß bis creme, gedrängt und frei.
  stem: 2–5 cm, rosalich, faserig und hohl, mit zartem, weißlichem, oft schwindendem Ring. Keine Scheide.
  sporePrint: Weiß.
  flesh: Weiß, bei Berührung schwach weinrötlich. Riecht schwach süßlich.
habitat: Im Gras in Parks, auf Wiesen und Waldlichtungen, vor allem in Südeuropa.
toxicity:
  effect: Amatoxine verursachen Leberversagen, das tödlich enden kann. Kochen und Trocknen beseitigen sie nicht.
  onset: Brechdurchfall meist nach 6–24 Stunden, Leberversagen Tage später. Wähle den Notruf, ohne auf Symptome zu warten.
lookAlikes:
  macrolepiota-procera: Der Fleischrötliche Schirmling wird selten breiter als 7 cm und hat einen kurzen, rosalichen Stiel mit flüchtigem Ring. Der Parasol ist über 15 cm hoch und hat einen genatterten Stiel mit dickem Doppelring.
  marasmius-oreades: Der Fleischrötliche Schirmling hat einen schuppigen Hut, gedrängte Lamellen und einen brüchigen Stiel mit Ringresten. Der Nelkenschwindling hat einen glatten Hut, entfernte Lamellen und einen zähen, kahlen Stiel.
