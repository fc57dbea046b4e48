description: Gummiartige, rotbraune Ohren an toten Holunderästen. Bei Trockenheit schrumpfen sie zu harten schwarzen Krusten und quellen nach Regen wieder auf, in jedem Monat.
features:
  cap: 3–10 cm, ohrförmig und nach unten geöffnet; außen leder- bis rotbraun und feinsamtig.
  gills: Keine; die Innenseite ist glatt und glänzend, mit aderigen Falten.
  stem: Fehlt; am Rücken oder seitlich angewachsen.
  sporePrint: Weiß.
  flesh: Dünn, durchscheinend, gallertig, aber elastisch; fast geruchlos.
habitat: An totem und absterbendem Holunder, auch an Buche, Esche und Bergahorn, in feuchten, schattigen Wäldern.
toxicity:
  effect: Nahe Verwandte hemmen die Blutgerinnung, was vor allem bei Einnahme von Blutverdünnern wichtig ist. In lange eingeweichten Pilzen können Bakterien ein lebensgefährliches Gift bilden.
  onset: Die Gerinnung wird binnen Stunden beeinflusst; eine bakterielle Vergiftung beginnt innerhalb von 12 Stunden.
lookAlikes: {}
