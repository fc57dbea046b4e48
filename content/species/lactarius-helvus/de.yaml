description: Ein filziger, zimtbeiger Milchling mit wasserklarer Milch. 1949 vergifteten sich bei Leipzig mehr als 400 Menschen mit ihm.
features:
  cap: 4–15 cm, trocken, samtig bis feinschuppig, beige bis zimtfarben, in der Mitte vertieft und kaum gezont.
  gills: Creme, dann ocker, kurz herablaufend; die Milch ist spärlich und farblos.
  stem: 3–10 cm, rosaocker bis orangebraun, ohne Gruben, alt hohl.
  sporePrint: Creme bis blass ocker.
  flesh: Brüchig und blass ocker, nie grünend. Riecht nach Bockshornklee oder Suppenwürze, am stärksten beim Trocknen.
habitat: Im Torfmoos und auf nassem, saurem Boden unter Kiefern, Fichten und Birken.
toxicity:
  effect: Reizstoffe, vermutlich Sesquiterpene, verursachen Erbrechen, starken Durchfall, Schwindel und Frösteln.
  onset: Meist nach 15 Minuten bis 1 Stunde.
lookAlikes:
  lactarius-deliciosus: Der Bruchreizker hat farblose Milch, einen trockenen, filzigen Hut und riecht würzig. Der Edelreizker hat orange Milch, einen gezonten Hut und einen grubigen Stiel und verfärbt sich grün.
