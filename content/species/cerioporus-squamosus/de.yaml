description: Ein großer, schnell wachsender Porling mit braunen Schuppen wie Fasanenfedern. Frisch angeschnitten riecht er nach Gurke oder Melonenschale.
features:
  cap: 10–50 cm, fächer- bis nierenförmig, ockergelb mit konzentrischen, anliegenden braunen Schuppen.
  gills: Große, eckige cremefarbene Poren, am Stiel herablaufend.
  stem: 3–10 cm, dick, seitlich, mit samtig schwarzer Basis.
  sporePrint: Weiß.
  flesh: Weiß, jung saftig, bald lederzäh; Geruch gurkig-mehlig.
habitat: An verletzten oder liegenden Stämmen und Stümpfen von Ulme, Esche, Ahorn und Buche, oft in Flussnähe.
lookAlikes:
  meripilus-giganteus: Der Schuppige Stielporling hat dunkle Hutschuppen und weite, hell bleibende Poren. Der Riesenporling hat gezonte Fächer ohne große Schuppen und winzige, schwärzende Poren.
