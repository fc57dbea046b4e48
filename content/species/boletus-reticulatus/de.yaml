description: Der früheste Steinpilz, mit trockenem, wildlederartigem Hut, der bei Hitze aufreißt. Sein Netz überzieht meist den ganzen Stiel.
features:
  cap: 7–20 cm, gleichmäßig hellbraun, matt und feinfilzig, oft felderig gerissen.
  gills: Feine Poren, weiß, später grüngelb; nicht blauend.
  stem: 7–18 cm, hellbraun, mit erhabenem weißlichem bis bräunlichem Netz bis zur Basis.
  sporePrint: Olivbraun.
  flesh: Weiß, auch unter der Huthaut, unveränderlich und bald weich; Geruch mild.
habitat: Warme, lichte Eichen- und Buchenwälder, Waldränder und alte Parks.
lookAlikes:
  tylopilus-felleus: Beim Gallenröhrling ist das Netz dunkler als der Stiel, und die Poren werden rosa. Beim Sommersteinpilz ist das Netz meist heller als der Stiel, und die Poren werden grüngelb.
  rubroboletus-satanas: Der Satansröhrling zeigt Rot an Poren und Stiel und hat blauendes Fleisch. Der Sommersteinpilz kann von oben fast so hell sein, hat aber kein Rot und blaut nie.
  boletus-edulis: Der Sommersteinpilz hat einen trockenen, filzigen Hut und ein Netz am ganzen Stiel. Der Steinpilz hat einen speckigen Hut mit weißlichem Rand und ist vor allem oben genetzt.
