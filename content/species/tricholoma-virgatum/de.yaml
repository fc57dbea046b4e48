description: Ein silbergrauer Ritterling mit spitzem, fein gefasertem Hut. Er wächst in denselben Nadelwäldern wie der Schwarzfaserige Ritterling.
features:
  cap: 3–8 cm, kegelig, mit bleibend spitzem Buckel; trocken, seidig, aschgrau mit dunkleren Radialfasern.
  gills: Ausgebuchtet, grauweißlich, ohne Gelb.
  stem: 5–10 cm, weiß bis blassgrau, an der Basis etwas verdickt, ohne Ring.
  sporePrint: Weiß.
  flesh: Weißlich bis blassgrau. Riecht schwach erdig oder nach Rettich, nicht nach Mehl.
habitat: Zerstreut auf saurem Boden unter Fichten und Kiefern, seltener bei Laubbäumen.
toxicity:
  effect: Scharfe Reizstoffe können Erbrechen, Krämpfe und Durchfall verursachen. Die Quellen stufen ihn als ungenießbar bis giftig ein.
  onset: Kaum dokumentiert; mit Magenbeschwerden ist binnen weniger Stunden zu rechnen.
lookAlikes:
  tricholoma-portentosum: Der Brennende Ritterling hat einen trockenen, spitzen Hut, keine Gelbtöne und riecht erdig. Der Schwarzfaserige Ritterling hat einen schmierigen, stumpferen Hut, einen gelben Hauch an Stiel und Lamellen und riecht nach Mehl.
  tricholoma-terreum: Der Brennende Ritterling hat einen glänzenden, gefaserten Hut mit spitzem Buckel. Der Gemeine Erdritterling hat einen matten, filzigen Hut mit flachem Buckel.
