description: Ein weißer Wulstling mit spitzen Warzen und schlankem Stiel, der unvermittelt in eine große Knolle übergeht. Er hat keine Scheide; ihr Fehlen schließt einen gefährlichen Wulstling also nicht aus.
features:
  cap: 4–10 cm, weiß und trocken, mit kleinen, kegeligen, abwaschbaren Warzen.
  gills: Weiß, später elfenbeinfarben, gedrängt und frei.
  stem: 7–12 cm, weiß, mit dauerhaftem, hängendem Ring und runder, oben abgeflachter Knolle.
  sporePrint: Weiß.
  flesh: Weiß und weich, unveränderlich. Geruch schwach.
habitat: Am Boden in Nadel-, Laub- und Mischwäldern des östlichen Nordamerika.
toxicity:
  effect: Seine Giftigkeit ist wenig erforscht. Ein japanischer Pilz, der lange denselben Namen trug, schädigt die Leber und soll Todesfälle verursacht haben; er gilt daher als tödlich.
  onset: Nicht geklärt; verwandte Wulstlinge verursachen binnen eines Tages Erbrechen und Tage später Organschäden. Wähle den Notruf, ohne auf Symptome zu warten.
lookAlikes:
  lycoperdon-perlatum: Eine junge Amanita abrupta ist weiß und stachelig, zeigt im Längsschnitt aber Hut, Lamellen und Stiel. Der junge Flaschenstäubling ist innen einheitlich.
  agaricus-arvensis: Amanita abrupta hat weiße Sporen, eine große Knolle und meist Warzen auf dem Hut. Der Schafchampignon hat dunkelbraune Sporen, einen glatten Hut und Anisgeruch.
