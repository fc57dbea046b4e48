description: Ein stämmiger lila Schleierling, der innen gelbbraun ist. Er gerät häufig zwischen gesammelte Violette Rötelritterlinge.
features:
  cap: 4–12 cm, blasslila, trocken und seidig, silbrig ocker ausblassend und oft rissig.
  gills: Schon jung safranocker, später rostbraun; ziemlich entfernt.
  stem: 5–10 cm, lila, mit keuliger Basis und einem Haarschleier, der eine rostige Zone hinterlässt.
  sporePrint: Rostbraun.
  flesh: Safrangelb bis gelbbraun marmoriert. Riecht stechend süßlich nach Karbid oder überreifen Birnen.
habitat: Auf saurem Boden in moosigen Fichten- und Kiefernwäldern, besonders im Bergland.
toxicity:
  effect: Unbekannte Reizstoffe verursachen Übelkeit, Erbrechen und Durchfall.
  onset: Meist binnen 4 Stunden. Andere Schleierlinge führen Tage später zu Nierenversagen; ruf deshalb immer den Giftnotruf an.
lookAlikes: {}
