description: Ein reinweißer Wulstling mit kegeligem Hut und faserschuppigem Stiel, so tödlich wie der Grüne Knollenblätterpilz. Junge Exemplare werden mit Champignons und Stäublingen verwechselt.
features:
  cap: 5–10 cm, weiß, in der Mitte elfenbeinfarben. Erst eiförmig, dann kegelig bis glockig und oft schief; feucht klebrig.
  gills: In jedem Alter reinweiß, gedrängt und frei.
  stem: 8–15 cm, weiß und faserschuppig, mit zartem, oft zerrissenem oder fehlendem Ring. Die Knolle steckt tief im Moos in einer weißen Scheide.
  sporePrint: Weiß.
  flesh: Weiß, unveränderlich. Der Geruch wird im Alter unangenehm süßlich.
habitat: Auf feuchtem, saurem Boden in moosigen Fichten-, Kiefern-, Birken- und Buchenwäldern; am häufigsten im Norden und im Bergland.
toxicity:
  effect: Amatoxine führen zu Leber- und Nierenversagen. Ein Hut kann töten, und Hitze zerstört das Gift nicht.
  onset: Erbrechen und wässriger Durchfall beginnen meist nach 6–24 Stunden; die Leber versagt Tage später, nach scheinbarer Erholung. Wähle den Notruf, ohne auf Symptome zu warten.
lookAlikes:
  agaricus-campestris: Der Kegelhütige Knollenblätterpilz hat weiße Lamellen, weiße Sporen und einen langen, faserschuppigen Stiel mit Scheide. Der Wiesenchampignon ist gedrungen, hat rosa, dann dunkelbraune Lamellen und eine zugespitzte Basis ohne Scheide.
