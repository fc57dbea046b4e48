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
  agaricus-arvensis: Der Kegelhütige Knollenblätterpilz behält weiße Lamellen und hat eine Scheide. Der Schafchampignon hat einen Zahnradring, Anisgeruch, dunkelbraune Sporen und keine Scheide. Junge Exemplare lassen sich an der Lamellenfarbe nicht trennen.
  agaricus-bisporus: Der Kegelhütige Knollenblätterpilz hat weiße Lamellen, weiße Sporen und eine bescheidete Knolle. Der Zuchtchampignon hat rosa, dann dunkelbraune Lamellen und einen kurzen Stiel ohne Scheide.
  coprinus-comatus: Ein junger Kegelhütiger Knollenblätterpilz kann so weiß und eiförmig sein wie ein Schopftintling, hat aber einen glatten Hut und eine Scheide. Der Tintling hat abstehende Schuppen, keine Scheide und Lamellen, die rosa, dann schwarz werden.
  hygrophorus-eburneus: Der Kegelhütige Knollenblätterpilz hat gedrängte, freie Lamellen, einen zarten Ring und eine Scheide. Der Elfenbeinschneckling hat dicke, entfernte, herablaufende Lamellen und einen schleimigen Stiel ohne Ring und Scheide.
  amanita-verna: Der Kegelhütige Knollenblätterpilz hat einen kegeligen Hut, einen faserschuppigen Stiel und erscheint ab Sommer. Der Frühlings-Knollenblätterpilz hat einen flacheren Hut, einen glatteren Stiel und kommt im Frühjahr. Beide sind tödlich giftig.
  macrolepiota-procera: Der Kegelhütige Knollenblätterpilz hat einen glatten weißen Hut, einen weißen, faserschuppigen Stiel mit zartem Ring und eine Scheide. Der Parasol hat braune Hutschuppen, einen braun genatterten Stiel mit dickem, verschiebbarem Ring und keine Scheide. Beide haben weiße Lamellen und Sporen.
  volvariella-volvacea: Beide stecken in einer Scheide, und der Kegelhütige Knollenblätterpilz verliert oft seinen Ring. Er ist durchweg weiß und hat weiße Sporen; der Reisstrohpilz hat einen graubraunen Hut und rosa Sporen. Geschlossene Exemplare sind nicht zuverlässig zu trennen.
