description: Ein weißer Knollenblätterpilz des nordöstlichen Nordamerika mit ungewöhnlich dickem, filzigem Ring. Seine Lamellen können schwach rosa getönt sein; tödlich ist er trotzdem.
features:
  cap: 4–13 cm, weiß bis creme, feucht klebrig; gewölbt, dann flach, gelegentlich mit einem Hüllfetzen.
  gills: Weiß, manchmal schwach rosalich, gedrängt, frei oder schmal angeheftet.
  stem: 7–18 cm, weiß und flockig bis schuppig, mit breitem, filzigem Ring und zugespitzter Knolle in weißer Scheide.
  sporePrint: Weiß.
  flesh: Weiß, unveränderlich. Ein auffälliger Geruch ist nicht beschrieben.
habitat: Am Boden in Wäldern Südostkanadas und der nördlichen USA, westwärts bis zu den Großen Seen.
toxicity:
  effect: Wie den anderen weißen Knollenblätterpilzen werden ihm Amatoxine zugeschrieben, die die Leber zerstören und das Kochen überstehen.
  onset: Brechdurchfall meist nach 6–24 Stunden, Leberversagen Tage später. Wähle den Notruf, ohne auf Symptome zu warten.
lookAlikes:
  agaricus-arvensis: Beide sind weiß, haben einen dicken Ring und können schwach rosa Lamellen haben. Amanita magnivelaris hat weiße Sporen und eine bescheidete Knolle; der Schafchampignon hat dunkelbraune Sporen und keine Scheide.
  amanita-bisporigera: Amanita magnivelaris hat einen dicken Ring und eine zugespitzte Knolle. Amanita bisporigera hat einen dünnen Ring und eine runde Knolle. Beide sind tödlich giftig.
