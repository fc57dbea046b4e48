description: A heavy white coral with stubby wine-red tips, like a blushing cauliflower. It is declining in much of Europe.
features:
  cap: A clump 8–20 cm across, of thick whitish branches with pink to wine-red tips, all ageing to ochre.
  gills: None; spores form on the smooth branches.
  stem: A massive white trunk, 3–6 cm thick.
  sporePrint: Pale yellow to ochre.
  flesh: White, firm and unchanging; faint fruity smell.
habitat: On the ground in old beech and oak woods; in western North America also under conifers.
toxicity:
  effect: Has a laxative effect on some people and can accumulate arsenic.
  onset: Within a few hours.
lookAlikes:
  ramaria-formosa: The salmon coral has pink branches with yellow tips. The rosso coral has white branches with wine-red tips. Old specimens of both are ochre and cannot be separated by eye.
