description: A smooth white ball that can outgrow a football within a week or two. When ripe it breaks loose and sheds trillions of spores as it rolls.
features:
  cap: A ball 15–60 cm across, white and smooth like kid leather, later brown and flaking.
  gills: None; the interior is solid and white, then yellow-green and finally powdery brown.
  stem: None; attached by a thin cord.
  sporePrint: Spore mass olive brown.
  flesh: Firm and uniformly white when young; smells of urine as it ripens.
habitat: Nitrogen-rich pasture, orchards, hedge bottoms and nettle beds.
toxicity:
  effect: Upsets the stomach once the interior has begun to yellow. Breathing in clouds of spores can inflame the lungs.
  onset: Stomach symptoms within a few hours; lung symptoms after hours to days.
lookAlikes:
  amanita-phalloides: A death cap egg can pass for a very small giant puffball, but a lengthwise cut shows a cap, gills and stem. The giant puffball is uniform inside and grows far larger than a fist.
  amanita-virosa: A destroying angel egg is no bigger than a hen's egg and holds the white outline of a mushroom. The giant puffball has no inner outline at any size.
  amanita-bisporigera: An eastern destroying angel button shows developing gills and a stem when cut from top to bottom. A young giant puffball is featureless inside.
  scleroderma-citrinum: The common earthball is small, hard, yellowish and scaly, and purple-black inside. The giant puffball is smooth, white and thin-skinned, and white inside when young.
