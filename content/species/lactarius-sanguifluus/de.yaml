description: Ein südlicher Verwandter des Edelreizkers in matteren Farben. Seine Milch ist vom ersten Augenblick an weinrot.
features:
  cap: 5–12 cm, in der Mitte vertieft, trüborange bis graurosa, kaum gezont, grünfleckig; der Rand ist kahl.
  gills: Gedrängt, blass weinrosa, leicht herablaufend; verletzt dunkelrot milchend.
  stem: 3–6 cm, rosa mit weinroten Gruben, später hohl.
  sporePrint: Cremefarben bis hellocker.
  flesh: Fest und brüchig, blass, von der Milch weinrot und viel später grünlich; Geruch obstartig.
habitat: Bei Kiefern auf warmen, trockenen Kalkböden, vor allem im Mittelmeerraum.
lookAlikes:
  lactarius-torminosus: Der Birkenmilchling hat weiße Milch und einen zottigen Hutrand und braucht Birken. Der Weinrote Kiefernreizker hat weinrote Milch und einen kahlen Rand und braucht Kiefern.
  lactarius-deliciosus: Der Weinrote Kiefernreizker hat weinrote Milch und rosa Lamellen. Der Edelreizker hat karottenrote Milch und orange Lamellen.
  paxillus-involutus: Der Kahle Krempling hat keine Milch, einen filzigen eingerollten Rand und braune Sporen und fleckt dunkelbraun. Der Weinrote Kiefernreizker milcht weinrot, fleckt grün und hat helle Sporen.
