description: Ein schwerer Steinpilz mit runzeligem, mahagonifarbenem Hut. Er erscheint oft zweimal, im Frühsommer und wieder im Herbst.
features:
  cap: 8–25 cm, höckerig, tief rot- bis weinbraun, jung weißlich bereift.
  gills: Feine Poren, weiß, später gelb und oliv, oft rostig überhaucht; nicht blauend.
  stem: 7–15 cm, sehr dickbauchig, rotbraun überlaufen, mit feinem, oben weißem Netz.
  sporePrint: Olivbraun.
  flesh: Weiß und unveränderlich, direkt unter der Huthaut weinrot; Geruch schwach harzig.
habitat: Magere, sandige Kiefernwälder mit Flechten und Heidelbeere; im Gebirge auch bei Tanne und Buche.
lookAlikes:
  tylopilus-felleus: Der Gallenröhrling hat einen honigbraunen Hut, rosa Poren und ein grobes dunkles Netz. Der Kiefernsteinpilz hat einen rotbraunen Hut, weiße bis olivfarbene Poren und ein feines helles Netz.
  rubroboletus-satanas: Der Satansröhrling hat einen weißlichen Hut, rote Poren, einen karminroten Stiel und blauendes Fleisch. Der Kiefernsteinpilz hat einen rotbraunen Hut, helle Poren und unveränderliches Fleisch.
  boletus-edulis: Der Kiefernsteinpilz hat einen weinbraunen Hut und einen rotbraunen Stiel. Der Steinpilz hat einen haselbraunen Hut mit weißlichem Rand und einen helleren Stiel.
