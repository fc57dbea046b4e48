description: Ein heller, buckliger Pilz mit weichen Stacheln unter dem Hut. Er wächst in Bögen und Ringen, benachbarte Hüte verwachsen oft.
features:
  cap: 4–15 cm, unregelmäßig gelappt, creme- bis semmelfarben, matt wie Wildleder.
  gills: Gedrängte cremefarbene Stacheln, 2–6 mm lang, leicht abzustreifen.
  stem: 3–8 cm, stämmig, voll, oft exzentrisch; weiß, auf Druck gelbbraun.
  sporePrint: Weiß bis cremefarben.
  flesh: Weiß, fest und brüchig, im Schnitt langsam gilbend; Geruch schwach fruchtig.
habitat: In Moos und Laub unter Buchen, Fichten und anderen Bäumen, oft auf Kalkboden. In Nordamerika steht der Name für mehrere nahe Verwandte.
lookAlikes:
  cantharellus-cibarius: Der Semmelstoppelpilz ist semmelfarben und brüchig und trägt Stacheln unter dem Hut. Der Pfifferling ist dottergelb und faserig und hat gegabelte Leisten.
