description: Ein sehr hoher Pilz, der sich vom Paukenschlägel zum breiten, schuppigen Schirm öffnet. Er vereint genatterten Stiel, verschiebbaren Doppelring und nicht rötendes Fleisch; kleine Pilze ähnlicher Gestalt können tödlich sein.
features:
  cap: 12–30 cm, cremefarben mit festsitzenden braunen Schuppen um einen glatten, dunklen Buckel.
  gills: Weiß bis creme, weich und gedrängt, durch einen Kragen vom Stiel getrennt.
  stem: 15–40 cm, hohl, braun genattert, mit dickem, verschiebbarem Doppelring. Knollige Basis ohne Scheide.
  sporePrint: Weiß bis blass creme.
  flesh: Weiß und weich, im Schnitt nicht rötend; im Stiel holzig. Riecht schwach nussig.
habitat: Auf grasigen Lichtungen, in lichten Wäldern, an Waldrändern und auf alten Weiden mit durchlässigem Boden.
toxicity:
  effect: Roh oder ungenügend gegart kann er Übelkeit, Erbrechen und Durchfall auslösen. Der verantwortliche Stoff ist unbekannt.
  onset: Meist binnen 4 Stunden. Beschwerden nach 6 Stunden oder später können auf einen tödlichen Giftschirmling hinweisen; ruf in beiden Fällen den Giftnotruf an.
lookAlikes:
  chlorophyllum-molybdites: Der Parasol hat einen genatterten Stiel und weißes Sporenpulver. Der Grünsporige Riesenschirmling hat einen glatten Stiel und grünes Sporenpulver, doch seine Lamellen bleiben bis zur Reife weiß.
  lepiota-brunneoincarnata: Der Parasol wird breiter als 12 cm und hat einen dicken, verschiebbaren Ring. Der Fleischbraune Giftschirmling misst selten über 7 cm, ist weinrötlich getönt und trägt am kurzen Stiel nur eine feste wollige Zone.
  lepiota-subincarnata: Der Parasol ist über 15 cm hoch, mit genattertem Stiel und verschiebbarem Ring. Der Fleischrosa Giftschirmling ist klein, rosabraun und hat höchstens eine schwache wollige Ringzone.
  chlorophyllum-rhacodes: Der Parasol hat einen genatterten Stiel und weiß bleibendes Fleisch. Der Safranschirmling hat einen ungenatterten Stiel, struppigere Schuppen und im Schnitt orangerot anlaufendes Fleisch.
  amanita-phalloides: Der Parasol hat einen trockenen, braunschuppigen Hut, einen verschiebbaren Ring und keine Scheide. Der Grüne Knollenblätterpilz, der auch blass oder bräunlich sein kann, hat einen glatten Hut, einen festen hängenden Ring und eine Scheide um die Knolle.
