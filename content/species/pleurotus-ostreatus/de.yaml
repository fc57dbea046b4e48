description: Graue, muschelförmige Hüte, die dachziegelig an Laubholzstämmen sitzen. Kälte löst das Wachstum aus, in milden Winterphasen wächst er weiter.
features:
  cap: 5–20 cm, muschel- bis fächerförmig, glatt, schieferblau bis graubraun.
  gills: Weiß bis cremefarben, gedrängt, weit herablaufend.
  stem: 1–4 cm, seitlich oder fast fehlend, weiß, an der Basis striegelig; ohne Ring.
  sporePrint: Weiß bis blass lilagrau.
  flesh: Dick, weiß und elastisch, unveränderlich; Geruch mild pilzig.
habitat: An toten oder geschwächten Buchen, Pappeln, Weiden und anderen Laubbäumen, selten an Nadelholz.
lookAlikes:
  pleurocybella-porrigens: Der Ohrförmige Seitling ist reinweiß, sehr dünn und stiellos und wächst an morschem Nadelholz. Der Austernseitling ist grau bis braun und dickfleischig und wächst vor allem an Laubholz.
  omphalotus-olearius: Der Ölbaumtrichterling hat orange Lamellen, oranges Fleisch und einen langen Stiel. Der Austernseitling hat weißliche Lamellen, weißes Fleisch und höchstens einen kurzen seitlichen Stiel.
  omphalotus-olivascens: Omphalotus olivascens hat olivorange Lamellen, ebensolches Fleisch und gelbliche Sporen. Der Austernseitling hat weißliche Lamellen, weißes Fleisch und weiße bis lila Sporen. Beide wachsen im Winter an kalifornischen Eichen.
