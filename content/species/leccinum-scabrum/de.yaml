description: Ein schlanker brauner Röhrling, dessen weißer Stiel schwarz gesprenkelt ist wie die Birken, bei denen er lebt. Der Hut wird bald weich und schwammig.
features:
  cap: 5–15 cm, gewölbt, grau- bis rötlich braun, glatt und feucht etwas klebrig.
  gills: Schmutzig weiße Poren, im Alter graubraun und polsterartig vorgewölbt.
  stem: 8–18 cm, nach oben verjüngt, weißlich mit kleinen grauschwarzen Schüppchen.
  sporePrint: Olivbraun.
  flesh: Weiß, im Schnitt unverändert oder schwach rosa, im Stiel faserig; Geruch schwach.
habitat: Nur bei Birken, in Wäldern, Heiden, Parks und Gärten.
toxicity:
  effect: Verursacht roh oder ungenügend gegart Übelkeit und Erbrechen. Weiche alte Hüte verderben rasch und können eine Lebensmittelvergiftung auslösen.
  onset: Meist innerhalb von 4 Stunden.
lookAlikes:
  tylopilus-felleus: Der Gallenröhrling hat ein zusammenhängendes braunes Stielnetz und rosa Poren. Der Birkenpilz hat einzelne schwärzliche Schüppchen und gräuliche Poren.
