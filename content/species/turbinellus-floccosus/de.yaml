description: Eine hohe orange Vase, innen wollig geschuppt und außen cremefarben gerunzelt. Trotz der ähnlichen Form ist die Art nicht mit den Pfifferlingen verwandt.
features:
  cap: 5–15 cm, tief trichterförmig, orange bis rotorange, innen mit groben, weichen Schuppen.
  gills: Flache, gegabelte Runzeln, cremefarben bis ocker, fast bis zur Basis herablaufend.
  stem: 5–12 cm, in den Hut übergehend und bald hohl.
  sporePrint: Ockerbraun.
  flesh: Weiß und faserig, unveränderlich; Geruch schwach erdig.
habitat: Auf dem Boden in feuchten Nadelwäldern, besonders bei Tanne und Hemlocktanne.
toxicity:
  effect: Norcaperatsäure verursacht Übelkeit, Erbrechen und Durchfall, die heftig sein können.
  onset: Oft verzögert, nach bis zu 8–14 Stunden.
lookAlikes: {}
