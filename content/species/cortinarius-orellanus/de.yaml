description: Ein trockener, fuchsfarbener Schleierling warmer Laubwälder. Sein Gift wirkt so spät, dass es erst nach einer Massenvergiftung im Polen der 1950er-Jahre erkannt wurde.
features:
  cap: 3–8 cm, orangebraun bis fuchsrot, trocken und feinfilzig; gewölbt bis flach, stumpf gebuckelt.
  gills: Dick und entfernt, angewachsen, orangeocker, dann rostfarben.
  stem: 4–9 cm, messinggelb, rostig überfasert, nach unten verjüngt, ohne Gürtel und Ring.
  sporePrint: Rostbraun.
  flesh: Gelblich bis blass fuchsig. Riecht schwach nach Rettich.
habitat: Auf trockenem, saurem Boden unter Eichen, Buchen und Edelkastanien, gelegentlich Kiefern.
toxicity:
  effect: Orellanin zerstört die Nieren, oft dauerhaft und mitunter tödlich. Es übersteht Kochen, Trocknen und Einfrieren.
  onset: Magenbeschwerden können nach etwa einem Tag auftreten; starker Durst, Flankenschmerz und Nierenversagen folgen nach 2 Tagen bis 3 Wochen. Wähle den Notruf, ohne auf Symptome zu warten.
lookAlikes:
  armillaria-mellea: Der Orangefuchsige Raukopf wächst am Boden und hat rostfarbene Lamellen, rostbraune Sporen und keinen Ring. Der Hallimasch wächst büschelig an Holz oder verborgenen Wurzeln und hat einen dicken Ring und weißliche Sporen.
  craterellus-tubaeformis: Der Orangefuchsige Raukopf hat einen filzigen Hut, breite rostfarbene Lamellen und einen vollen Stiel. Der Trompetenpfifferling hat einen durchbohrten Hut, grauliche, gegabelte Leisten und einen hohlen Stiel.
