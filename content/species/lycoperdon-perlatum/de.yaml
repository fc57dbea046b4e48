description: Ein weißer, birnenförmiger Stäubling mit winzigen Kegelstacheln, die abfallen und ein Netzmuster hinterlassen. Reif wird er braun und stäubt aus einer Öffnung am Scheitel.
features:
  cap: Rundlicher Kopf von 2–6 cm, weiß, später braun, mit kegeligen, von kleinen Warzen umringten Stacheln.
  gills: Keine; das Innere ist erst gleichmäßig weiß, dann gelboliv und zuletzt braun und pulverig.
  stem: Schwammiger, stielartiger Teil von 2–5 cm, ohne Ring oder Scheide.
  sporePrint: Sporenmasse olivbraun.
  flesh: Jung weich wie Schaumzucker, innen ohne Umriss von Hut oder Lamellen; Geruch schwach rettichartig.
habitat: Gesellig in Laub- und Nadelstreu in Wäldern aller Art.
toxicity:
  effect: Eingeatmete Sporenwolken können die Lunge entzünden. Innen bereits verfärbte Exemplare verursachen Magen-Darm-Beschwerden.
  onset: Stunden bis Tage nach dem Einatmen; Magen-Darm-Beschwerden innerhalb weniger Stunden.
lookAlikes:
  amanita-phalloides: Ein junger Grüner Knollenblätterpilz steckt in einem glatten weißen Ei; im Längsschnitt zeigt er den Umriss von Hut, Lamellen und Stiel. Der Flaschenstäubling ist außen feinstachelig und zeigt innen keinen solchen Umriss.
  amanita-virosa: Das Ei des Kegelhütigen Knollenblätterpilzes ist ganz weiß, zeigt im Längsschnitt aber zart Hut, Lamellen und Stiel. Der Flaschenstäubling hat eine stachelige Haut und ein einheitliches, schaumiges Inneres.
  amanita-bisporigera: Eine junge Amanita bisporigera hat eine glatte Hülle und zeigt im Längsschnitt die Anlage von Hut und Lamellen. Der Flaschenstäubling hat kleine Stacheln und im Kopf keine Struktur.
  amanita-muscaria: Ein junger Fliegenpilz ist ebenfalls weiß und warzig, zeigt im Schnitt aber eine gelborange Linie unter der Hülle und winzige Lamellen. Der junge Flaschenstäubling ist innen rein weiß.
  amanita-ocreata: Das Ei von Amanita ocreata ist glatt und zeigt im Längsschnitt Hut, Lamellen und Stiel. Der Flaschenstäubling ist stachelig und innen einheitlich.
  scleroderma-citrinum: Der Kartoffelbovist ist hart und stiellos, mit dicker schuppiger Schale und bald violettschwarzem Inneren. Der Flaschenstäubling ist weich und dünnhäutig und hat einen stielartigen Teil.
