description: Ein großer Schirmling mit dunklen, spitzen Warzen und stechendem Gummigeruch. Wegen seiner Größe wird er für einen Parasol gehalten.
features:
  cap: 6–15 cm, glockig, dann flach; hellbraun, mit dunkelbraunen, kegeligen, abwischbaren Warzen.
  gills: Weiß, sehr gedrängt, frei und oft gegabelt.
  stem: 5–11 cm, blass, mit großem, wattigem, hängendem Ring, der sich nicht verschieben lässt; darunter einzelne braune Schuppen.
  sporePrint: Weiß.
  flesh: Weiß, unveränderlich. Riecht unangenehm nach Gummi.
habitat: An Wegen in Laubwäldern auf nährstoffreichem Boden und auf Rindenmulch in Parks und Gärten.
toxicity:
  effect: Hemmt den Abbau von Alkohol und verursacht dann Hautrötung, Herzrasen, Kopfschmerzen und Atemnot. Auch ohne Alkohol kann er Magenbeschwerden auslösen.
  onset: Minuten nach Alkoholgenuss, auch noch Tage nach der Mahlzeit; Magenbeschwerden binnen weniger Stunden.
lookAlikes:
  macrolepiota-procera: Der Spitzschuppige Stachelschirmling hat spitze Warzen, einen kurzen Stiel mit festem, hängendem Ring und riecht nach Gummi. Der Parasol hat flache Schuppen und einen hohen, genatterten Stiel mit verschiebbarem Ring.
  amanita-rubescens: Der Spitzschuppige Stachelschirmling hat dunkle, spitze Warzen, einen wattigen Ring und weiß bleibendes Fleisch. Der Perlpilz hat flache, helle Flocken, einen gerieften Ring und rötendes Fleisch.
