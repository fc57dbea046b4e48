description: Ein weißer Wulstling des Mittelmeerraums mit ocker- bis rostfarbener Scheide, der Nierenversagen verursacht. Er wird mit dem größeren Eierwulstling (Amanita ovoidea) verwechselt, der selbst giftverdächtig ist.
features:
  cap: 5–12 cm, weiß bis elfenbein, glatt, manchmal mit ockerfarbenem Hüllrest; Rand ungerieft.
  gills: Weiß bis creme, gedrängt und frei.
  stem: 7–14 cm, weiß und feinflockig, mit häutigem Ring und wurzelnder Basis in ocker- bis rostfarbener Scheide.
  sporePrint: Weiß.
  flesh: Weiß und fest, unveränderlich. Geruch eher unangenehm.
habitat: Auf trockenem Kalkboden bei Steineichen und Kiefern.
toxicity:
  effect: Ein Nierengift, vermutlich allenisches Norleucin, verursacht akutes, mitunter lebensbedrohliches Nierenversagen, das eine Dialyse erfordern kann. Auch Leber und Herz können Schaden nehmen.
  onset: Erbrechen und Durchfall nach 2–24 Stunden, Nierenversagen nach 1–4 Tagen. Wähle den Notruf, ohne auf Symptome zu warten.
lookAlikes:
  agaricus-arvensis: Der Ockerscheidige Eierwulstling hat weiße Sporen, hell bleibende Lamellen und eine rostfarbene Scheide im Boden. Der Schafchampignon hat dunkelbraune Sporen, Anisgeruch und keine Scheide.
  amanita-verna: Der Ockerscheidige Eierwulstling hat einen flockigen Stiel, eine ockerfarbene Scheide und erscheint im Herbst. Der Frühlings-Knollenblätterpilz hat einen glatten Stiel, eine weiße Scheide und erscheint im Frühjahr. Beide sind lebensgefährlich.
