description: Ein großer Röhrling des westlichen Nordamerika mit dunkelroten Poren und rot genetztem Stiel. Er ist einer der ganz wenigen Röhrlinge, denen ein Todesfall zugeschrieben wird.
features:
  cap: 9–25 cm, gewölbt, oliv- bis rotbraun, am Rand rötlicher, feinfilzig.
  gills: Dunkelrote bis rotbraune Poren über gelben Röhren, auf Druck sofort schwarzblau.
  stem: 7–16 cm, keulig, blass rotbraun mit dunkelrotem Netz.
  sporePrint: Olivbraun.
  flesh: Gelb und fest, rasch blauend; kaum Geruch.
habitat: Misch- und Nadelwälder mit Tanne, Douglasie und Gerbereiche, von British Columbia bis Kalifornien und New Mexico.
toxicity:
  effect: Verursacht schwere Brechdurchfälle und Fieber. 1994 starb ein Mensch an einem Darminfarkt; das Gift ist nicht geklärt.
  onset: Meist innerhalb von 1–3 Stunden.
lookAlikes: {}
