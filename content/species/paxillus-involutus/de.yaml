description: 'Ein sehr häufiger brauner Pilz mit eingerolltem Rand und dunkel fleckenden Lamellen. Ältere Bücher schätzen ihn falsch ein: Er kann Menschen töten, die ihn jahrelang ohne Beschwerden gegessen haben.'
features:
  cap: 5–15 cm, ocker- bis olivbraun, in der Mitte vertieft, feucht schmierig; der filzige Rand bleibt lange eingerollt.
  gills: Gedrängt, ocker, herablaufend; auf Druck rotbraun und leicht vom Hut abzuschieben.
  stem: 3–8 cm, voll, hutfarben, bei Berührung dunkelnd; ohne Ring.
  sporePrint: Ocker- bis rostbraun.
  flesh: Weich und gelblich, im Schnitt bräunend, ohne Milch; Geruch säuerlich.
habitat: Bei Birken, Nadelbäumen und vielen anderen Bäumen auf saurem Boden, in Wäldern, Parks und Gärten.
toxicity:
  effect: Ein Antigen kann das Immunsystem dazu bringen, rote Blutkörperchen zu zerstören; es drohen Schock, Nierenversagen und Tod, meist nach wiederholtem Verzehr. Kochen verhindert das nicht. Roh verursacht er zudem schwere Magen-Darm-Beschwerden.
  onset: Nach 30 Minuten bis 9 Stunden oder später, mit Erbrechen, Rückenschmerzen und dunklem Urin.
lookAlikes:
  paralepista-flaccida: Der Kahle Krempling ist dickfleischig, mit filzigem, eingerolltem Rand, dunkel fleckenden Lamellen und braunen Sporen. Der Fuchsige Röteltrichterling ist dünn und glatt, mit hellen, nicht fleckenden Lamellen und weißlichen Sporen.
