description: Eine glatte, helle Trüffel mit durchdringendem Geruch nach Knoblauch und Käse. Sie liegt tief im Boden und wird mit ausgebildeten Hunden gesucht, meist nur mit Lizenz. Die ähnliche Mäandertrüffel (Choiromyces meandriformis) kann Magen-Darm-Vergiftungen verursachen.
features:
  cap: Gelappte Knolle von 2–12 cm, glatt, hellocker, manchmal grünlich getönt.
  gills: Keine; das volle Innere ist cremefarben bis rosabraun und sehr fein weiß geadert.
  stem: Fehlt, ebenso wurzelartige Stränge.
  sporePrint: Kein Abdruck; die Sporen sind hell gelbbraun.
  flesh: Fest und im Griff etwas seifig; sehr starker Knoblauchgeruch.
habitat: Unterirdisch in feuchtem Kalkmergel an Bächen und in Talgründen, vor allem in Italien, Istrien und auf dem Balkan.
lookAlikes:
  scleroderma-citrinum: Der Kartoffelbovist hat eine schuppige Schale, ein schwärzendes Inneres und Gummigeruch und sitzt auf dem Boden. Die Weiße Trüffel ist glatt, innen hell marmoriert, riecht nach Knoblauch und liegt unter der Erde.
