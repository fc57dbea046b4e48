description: Ein oranger Milchling der Kiefernwälder mit karottenroter Milch. Verletzte Stellen und alte Hüte werden langsam grünfleckig.
features:
  cap: 5–15 cm, in der Mitte vertieft, lachsorange mit dunkleren konzentrischen Zonen; der Rand ist kahl, nie zottig.
  gills: Gedrängt, orange, leicht herablaufend; verletzt orange milchend und grünfleckig.
  stem: 3–7 cm, bald hohl, blassorange mit dunkleren flachen Gruben.
  sporePrint: Cremefarben bis hellocker.
  flesh: Brüchig und blass, am Rand von der Milch orange, nach Stunden grünend; Geruch obstartig.
habitat: Nur bei Kiefern, auf Sand- oder Kalkboden, oft in jungen Pflanzungen und an grasigen Rändern.
lookAlikes:
  lactarius-torminosus: Der Birkenmilchling hat weiße Milch und einen zottigen rosa Hutrand und wächst bei Birken. Der Edelreizker hat orange Milch und einen kahlen Hut und wächst bei Kiefern.
  paxillus-involutus: Der Kahle Krempling hat keine Milch, einen filzigen eingerollten Rand, dunkelbraun fleckende Lamellen und braune Sporen. Der Edelreizker milcht orange, fleckt grün und hat helle Sporen.
