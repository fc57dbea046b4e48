description: 'Dünne, reinweiße Fächer an bemoosten Nadelholzstämmen. Ältere Bücher schätzen ihn falsch ein: 2004 wurde er in Japan mit mehr als einem Dutzend Todesfällen in Verbindung gebracht.'
features:
  cap: 3–10 cm, ohr- bis fächerförmig mit welligem Rand, reinweiß und fast durchscheinend.
  gills: Schmal, gedrängt und weiß, zur Ansatzstelle zusammenlaufend.
  stem: Fehlt oder ist nur ein winziger seitlicher Ansatz.
  sporePrint: Weiß.
  flesh: Sehr dünn, biegsam und weiß; kaum Geruch.
habitat: Dachziegelig an stark vermorschtem Nadelholz in kühlen, feuchten Berg- und Küstenwäldern.
toxicity:
  effect: Kann tödliche Hirnschäden verursachen, vor allem bei Nierenkranken. Im Verdacht stehen eine instabile Aminosäure und zwei Eiweiße.
  onset: 'Nach einem Tag bis etwa einem Monat: Zittern, Schwäche und Sprachstörungen, dann Krampfanfälle und Koma.'
lookAlikes: {}
