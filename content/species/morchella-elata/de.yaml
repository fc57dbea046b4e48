description: Eine spitze Morchel, deren dunkle Längsrippen leiterartig durch Querrippen verbunden sind. Der Name umfasst wie das veraltete Morchella conica eine Gruppe ähnlicher Arten, von denen manche nach Waldbränden massenhaft erscheinen.
features:
  cap: 3–10 cm hoch, kegelig, grau- bis olivbraun, über eine flache Rinne mit dem Stiel verwachsen.
  gills: Keine; die Sporen reifen in länglichen Waben zwischen fast parallelen, im Alter schwärzenden Rippen.
  stem: 3–10 cm, weißlich bis ocker, kleiig und hohl.
  sporePrint: Cremefarben bis hellocker.
  flesh: Dünn und brüchig, umschließt einen durchgehenden Hohlraum; Geruch schwach erdig.
habitat: Bergnadelwälder, Holzlagerplätze und Brandflächen sowie frischer Rindenmulch in Gärten.
toxicity:
  effect: Rohe oder ungenügend gegarte Morcheln verursachen schwere Brechdurchfälle, auch Todesfälle sind bekannt. Selbst gegart können Spitzmorcheln Gangstörungen oder Magen-Darm-Beschwerden auslösen, Berichten zufolge häufiger zusammen mit Alkohol.
  onset: Magen-Darm-Beschwerden meist innerhalb von 5 Stunden, oft schon in der ersten; neurologische Beschwerden nach etwa 12 Stunden.
lookAlikes:
  gyromitra-esculenta: Die Frühjahrslorchel hat einen rundlichen, hirnartigen Hut und ist innen gekammert. Die Spitzmorchel hat einen spitzen Hut mit leiterartigen Waben und einen einzigen Hohlraum. Beide wachsen zur selben Zeit in Nadelwäldern.
  verpa-bohemica: Der Hut der Böhmischen Verpel ist nur an der Spitze angewachsen, ihr Stiel wattig gefüllt. Der Hut der Spitzmorchel ist nahe dem unteren Rand mit dem hohlen Stiel verwachsen.
  morchella-esculenta: Die Spitzmorchel ist kegelig, mit dunklen Rippen in Längsreihen. Die Speisemorchel ist rundlicher, mit hellen, ungeordneten Rippen.
  gyromitra-infula: Die Bischofsmütze hat einen sattelförmigen Hut aus glatten Lappen. Die Spitzmorchel hat einen kegeligen Hut voller Rippen und Waben.
