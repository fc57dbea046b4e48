description: Eine glatte weiße Kugel, die in ein bis zwei Wochen größer als ein Fußball werden kann. Reif löst sie sich vom Boden und verstreut beim Rollen Billionen Sporen.
features:
  cap: Kugel von 15–60 cm, weiß und glatt wie feines Leder, später braun und abblätternd.
  gills: Keine; das Innere ist voll und weiß, dann gelbgrün und zuletzt pulverig braun.
  stem: Fehlt; nur mit einem dünnen Myzelstrang angewachsen.
  sporePrint: Sporenmasse olivbraun.
  flesh: Jung fest und einheitlich weiß; riecht bei der Reife nach Harn.
habitat: Stickstoffreiche Weiden, Obstwiesen, Heckensäume und Brennnesselfluren.
toxicity:
  effect: Verursacht Magen-Darm-Beschwerden, sobald das Innere gilbt. Eingeatmete Sporenwolken können die Lunge entzünden.
  onset: Magen-Darm-Beschwerden innerhalb weniger Stunden, Atembeschwerden nach Stunden bis Tagen.
lookAlikes:
  amanita-phalloides: Das Ei des Grünen Knollenblätterpilzes kann wie ein sehr kleiner Riesenbovist wirken, zeigt im Längsschnitt aber Hut, Lamellen und Stiel. Der Riesenbovist ist innen einheitlich und wird weit mehr als faustgroß.
  amanita-virosa: Das Ei des Kegelhütigen Knollenblätterpilzes ist höchstens hühnereigroß und enthält den weißen Umriss eines Pilzes. Der Riesenbovist zeigt in keiner Größe einen inneren Umriss.
  amanita-bisporigera: Eine junge Amanita bisporigera zeigt im Längsschnitt die Anlage von Lamellen und Stiel. Ein junger Riesenbovist ist innen völlig strukturlos.
  scleroderma-citrinum: Der Kartoffelbovist ist klein, hart, gelblich und schuppig und innen violettschwarz. Der Riesenbovist ist glatt, weiß und dünnhäutig und jung innen weiß.
