description: Ein kleiner brauner Trichter auf hohlem gelbem Stiel, im Falllaub schwer zu sehen. Er bildet vom Frühherbst bis zum strengen Frost Trupps aus Hunderten. Dazwischen wächst das giftverdächtige Gallertkäppchen (Leotia lubrica), das gummiartig ist und keine Leisten hat.
features:
  cap: 2–6 cm, dünn, gelb- bis graubraun, mit welligem Rand und einem Loch in der Mitte, das in den Stiel übergeht.
  gills: Entfernt stehende, gegabelte Leisten, gelblich grau, am Stiel herablaufend.
  stem: 3–8 cm, hohl, oft flach gedrückt oder gefurcht, trübgelb; ohne Schleier.
  sporePrint: Weiß bis cremefarben.
  flesh: Dünn, biegsam und blass, unveränderlich; Geruch schwach erdig.
habitat: In tiefem Moos und auf stark vermorschtem Holz in feuchten, sauren Nadelwäldern, gelegentlich unter Buchen.
lookAlikes:
  cortinarius-rubellus: Der Spitzgebuckelte Raukopf hat einen spitzen Hut, rostbraune echte Lamellen und einen vollen, gelblich gebänderten Stiel. Der Trompetenpfifferling hat einen durchbohrten Hut, gräuliche Leisten und einen hohlen Stiel. Einzelne Rauköpfe stehen oft mitten in seinen Trupps.
  galerina-marginata: Der Gifthäubling hat einen gewölbten Hut, dünne echte Lamellen, einen kleinen Ring und braune Sporen. Der Trompetenpfifferling hat einen durchbohrten Trichterhut, stumpfe Leisten, keinen Ring und helle Sporen. Beide wachsen auf bemoostem Moderholz.
  craterellus-lutescens: Der Trompetenpfifferling hat deutliche gräuliche Leisten und einen trübgelben Stiel. Die Gelbe Kraterelle ist unterseits fast glatt und orangegelb, hat einen leuchtenderen Stiel und riecht fruchtig.
