description: A white, pear-shaped puffball studded with tiny cones that rub off and leave a net pattern. When ripe it turns brown and puffs spores through a hole at the top.
features:
  cap: A rounded head 2–6 cm across, white, later brown, with conical spines ringed by smaller warts.
  gills: None; the interior is evenly white at first, then yellow-olive and finally brown powder.
  stem: A spongy, stem-like base 2–5 cm tall, with no ring or sac.
  sporePrint: Spore mass olive brown.
  flesh: Soft like marshmallow when young, with no outline of a cap or gills inside; faint radish smell.
habitat: In groups on leaf and needle litter in all kinds of woodland.
toxicity:
  effect: Breathing in clouds of ripe spores can inflame the lungs. Specimens that have begun to colour inside upset the stomach.
  onset: Hours to days after breathing in spores; stomach symptoms within a few hours.
lookAlikes:
  amanita-phalloides: A young death cap is enclosed in a smooth white egg; cut from top to bottom, it shows the outline of a cap, gills and stem. The common puffball is finely spiny outside and has no such outline inside.
  amanita-virosa: The destroying angel's egg is white throughout, but a lengthwise cut shows a faint cap, gills and stem. The common puffball has a spiny skin and a uniform, marshmallow-like interior.
  amanita-bisporigera: An eastern destroying angel button has a smooth skin and, cut lengthwise, a developing cap and gills. The common puffball has small spines and no structure inside its head.
  amanita-muscaria: A fly agaric button is also white and warty, but a cut shows a yellow-orange line under the skin and tiny gills. The young common puffball is plain white inside.
  amanita-ocreata: The egg of the western destroying angel is smooth and shows a cap, gills and stem when cut lengthwise. The common puffball is spiny and uniform inside.
  scleroderma-citrinum: The common earthball is hard and stemless, with a thick scaly rind and an interior that soon turns purple-black. The common puffball is soft and thin-skinned, with a stem-like base.
