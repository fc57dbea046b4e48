description: Eine rissige schwarze Knolle wie Holzkohle, die aus lebenden Birken bricht. Sie ist steril und wächst über Jahrzehnte; der eigentliche Fruchtkörper entsteht erst, wenn der Baum abstirbt.
features:
  cap: Unregelmäßige Knolle von 10–40 cm mit harter, tief rissiger schwarzer Kruste.
  gills: Keine an der Knolle; der selten sichtbare Fruchtkörper ist eine Schicht schiefer Poren unter der Rinde.
  stem: Fehlt.
  sporePrint: Die Knolle bildet keine Sporen; die des Fruchtkörpers sind weißlich bis blass gelbbraun.
  flesh: Korkig bis holzig, rostbraun mit gelblichen Sprenkeln; kaum Geruch.
habitat: An lebenden Birkenstämmen, selten an Erle, in kalten nordischen Wäldern, Berg- und Moorwäldern.
toxicity:
  effect: Sehr reich an Oxalat; längere Einnahme als Tee oder Pulver hat zu Nierenversagen geführt. Auch Wechselwirkungen mit Blutverdünnern und Diabetesmitteln sind möglich.
  onset: Nierenschäden entwickeln sich über Wochen bis Monate der Einnahme.
lookAlikes: {}
