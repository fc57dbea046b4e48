description: Ein gedrungener Riesenschirmling mit struppigen Schuppen und safranrot anlaufendem Fleisch. Er und seine fast gleichen Verwandten aus Gärten machen manche Menschen heftig krank.
features:
  cap: 7–18 cm, mit groben, abstehenden braunen Schuppen auf faserigem, cremefarbenem Grund und glatter brauner Mitte.
  gills: Weiß bis creme, frei, auf Druck rotbraun.
  stem: 10–18 cm, glatt und ungenattert, auf Druck bräunend; dicker, verschiebbarer Ring und knollige Basis.
  sporePrint: Weiß bis blass creme.
  flesh: Weiß, im Schnitt rasch orangerot, dann braun. Geruch erdig.
habitat: In Gruppen auf nährstoffreichem Boden in schattigen Wäldern, Hecken, Parks und an Komposthaufen.
toxicity:
  effect: Unbekannte Reizstoffe verursachen Erbrechen und Durchfall, besonders roh oder ungenügend gegart. Manche Menschen reagieren auch nach dem Garen mit heftigen Darmbeschwerden oder allergisch.
  onset: Meist nach 1–4 Stunden.
lookAlikes:
  lepiota-brunneoincarnata: Der Safranschirmling ist groß, mit dickem, verschiebbarem Ring und orangerot anlaufendem Fleisch. Der Fleischbraune Giftschirmling ist klein und hat über Schuppengürteln nur eine feste wollige Zone.
