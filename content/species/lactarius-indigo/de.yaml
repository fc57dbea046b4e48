description: Ein silbrig blauer Milchling, der im Schnitt tief indigoblau milcht. Am häufigsten ist er an der Golfküste und in Mexiko.
features:
  cap: 5–15 cm, in der Mitte vertieft, klebrig, blau und silbergrau gezont, im Alter grünfleckig.
  gills: Gedrängt und indigoblau; verletzt blau milchend und langsam grünend.
  stem: 2–8 cm, silbrig blau, oft grubig, bald hohl; ohne Schleier.
  sporePrint: Cremefarben bis gelb.
  flesh: Brüchig, im Schnitt sofort indigoblau, später grün; Geruch mild.
habitat: Auf dem Boden in Eichen- und Kiefernwäldern.
lookAlikes:
  cortinarius-traganus: Der Lila Dickfuß hat wie andere bläuliche Schleierlinge keine Milch, einen spinnwebartigen Schleier und rostbraune Sporen. Der Indigoreizker milcht blau und hat keinen Schleier und cremefarbene Sporen.
  lepista-nuda: Der Violette Rötelritterling ist violett, hat einen ungezonten Hut und milcht nicht. Der Indigoreizker ist blau, hat einen gezonten Hut und blaue Milch.
