description: A massive bolete with a chalk-pale cap, red pores and a swollen red and yellow stem. Old specimens smell of carrion.
features:
  cap: 10–30 cm, thick and domed, chalky white to pale grey or olive buff.
  gills: Fine pores, yellow when very young, soon orange to blood red; they bruise blue.
  stem: 5–15 cm, often as wide as tall, yellow above and carmine below, with a fine red net.
  sporePrint: Olive brown.
  flesh: Whitish to pale yellow, slowly turning light blue; the smell becomes putrid with age.
habitat: Warm, open beech and oak woods on chalk or limestone; rare.
toxicity:
  effect: The protein bolesatine causes violent, prolonged vomiting and sometimes bloody diarrhoea. A small raw piece is enough, and cooked specimens poison too.
  onset: From 30 minutes to about 6 hours.
lookAlikes: {}
