description: Ein dunkler, samtiger Röhrling, dessen gelbes Fleisch in Sekunden tintenblau anläuft. Sein Stiel ist rot beflockt und hat kein Netz.
features:
  cap: 8–20 cm, polsterförmig, dunkelbraun und wildlederartig.
  gills: Feine orange- bis blutrote Poren über gelben Röhren, auf Druck sofort dunkelblau.
  stem: 5–15 cm, keulig, auf gelbem Grund dicht rot beflockt; nie genetzt.
  sporePrint: Olivbraun.
  flesh: Fest und sattgelb, im Schnitt sofort tiefblau; kaum Geruch.
habitat: Auf sauren Böden bei Fichte, Buche und Eiche, oft zwischen Heidelbeeren.
toxicity:
  effect: Verursacht roh oder ungenügend gegart Erbrechen, Krämpfe und Durchfall.
  onset: Nach 30 Minuten bis 4 Stunden.
lookAlikes:
  rubroboletus-satanas: Der Satansröhrling hat einen kalkweißen Hut, einen genetzten Stiel und weißliches, langsam hellblau anlaufendes Fleisch. Der Flockenstielige Hexenröhrling hat einen dunkelbraunen Hut, einen beflockten Stiel und gelbes, sofort tiefblaues Fleisch.
  rubroboletus-pulcherrimus: Rubroboletus pulcherrimus trägt ein dunkelrotes Stielnetz, der Flockenstielige Hexenröhrling nur rote Flöckchen. Beide haben braune Hüte, rote Poren und blauendes Fleisch.
