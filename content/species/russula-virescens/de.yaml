description: Ein harter Sommertäubling, dessen matter, spangrüner Hut mosaikartig aufreißt. Verwechslungen mit dem Grünen Knollenblätterpilz, der in denselben Wäldern wächst, haben Menschen das Leben gekostet.
features:
  cap: 5–15 cm, trocken, grau- bis spangrün, auf hellem Grund in kleine eckige Felder aufgerissen.
  gills: Weiß bis creme, gedrängt und splitternd, schmal angewachsen.
  stem: 4–9 cm, weiß und kräftig, bricht wie Kreide. Ohne Ring, Knolle und Scheide.
  sporePrint: Weiß bis blass gelblich creme.
  flesh: Weiß, sehr fest und bröckelig, leicht bräunend. Geruch schwach, alt käsig.
habitat: In lichten, grasigen Eichen-, Buchen- und Kastanienwäldern, meist auf saurem Boden.
lookAlikes:
  russula-cyanoxantha: Der Grüngefelderte Täubling hat einen trockenen, felderigen Hut und splitternde Lamellen. Ein grüner Frauentäubling hat einen glatten, schmierigen Hut und biegsame Lamellen.
