description: Ein fleischiger, violetter Spätherbstpilz, der im Alter bräunlich ausblasst. Mehrere giftige Schleierlinge haben dieselbe Farbe; ihr rostbraunes Sporenpulver ist der deutlichste Unterschied.
features:
  cap: 5–15 cm, glatt und etwas fettig, violett, von der Mitte her bräunend; Rand eingerollt, später wellig.
  gills: Violett, später blass bräunlich, nie rostfarben; gedrängt, ausgebuchtet und leicht vom Hut abzuschieben.
  stem: 4–10 cm, violett, silbrig überfasert, ohne Ring oder Schleier. Lila Filz verbindet die verdickte Basis mit der Streu.
  sporePrint: Blass fleischrosa.
  flesh: Lila marmoriert, im Alter blasser. Riecht süßlich parfümiert.
habitat: In Ringen und Reihen in tiefer Laub- oder Nadelstreu, auch unter Hecken und auf Kompost.
toxicity:
  effect: 'Roh oder ungenügend gegart giftig: Er reizt Magen und Darm und enthält Hämolysine, die rote Blutkörperchen schädigen. Manche Menschen reagieren auch auf gegarte Pilze.'
  onset: Übelkeit, Bauchkrämpfe und Durchfall meist binnen 4 Stunden.
lookAlikes:
  cortinarius-traganus: Der Violette Rötelritterling hat lila Fleisch, keinen Schleier und blassrosa Sporen. Der Lila Dickfuß hat gelbbraunes Fleisch, einen Haarschleier, rostbraune Sporen und riecht stechend. Auch andere giftige Schleierlinge haben lila Fleisch; die Fleischfarbe allein schließt einen Schleierling nicht aus.
  mycena-pura: Der Violette Rötelritterling ist dickfleischig, vollstielig und riecht parfümiert. Der Rettichhelmling ist zierlich, hat einen hohlen Stiel, einen gerieften Hutrand und riecht nach Rettich.
  clitocybe-nebularis: Ein ausgeblasster Violetter Rötelritterling zeigt noch Lila in den ausgebuchteten Lamellen und sport rosalich. Die Nebelkappe ist grau, mit cremefarbenen, kurz herablaufenden Lamellen und cremefarbenen Sporen.
