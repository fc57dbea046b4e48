description: A shaggy white amanita of the Pacific Northwest with a long, rooting stem. Nearly everyone poisoned by it had taken it for matsutake.
features:
  cap: 5–17 cm, white, with soft, cottony patches and a ragged margin.
  gills: White to cream, crowded, free or narrowly attached.
  stem: 6–18 cm, white and shaggy, with a torn ring. Widest at soil level, then tapering into a long root.
  sporePrint: White.
  flesh: White, unchanging. The smell is faint, becoming unpleasant with age.
habitat: In conifer and mixed forest from British Columbia to California, often by rotten wood.
toxicity:
  effect: A kidney poison, probably allenic norleucine, causes acute kidney failure that often needs weeks of dialysis and can kill if untreated.
  onset: Vomiting and stomach pain after 30 minutes to 12 hours, kidney failure after 2–6 days. Call emergency services without waiting for symptoms.
lookAlikes:
  tricholoma-murrillianum: Smith's amanita has cottony veil remains and a stem that swells at soil level above a root. The western matsutake has flat brownish fibres, a very hard stem that narrows evenly downwards and a cinnamon smell. They grow side by side.
  russula-brevipes: Smith's amanita has a shaggy, rooting stem with ring remains. The short-stemmed brittlegill has a sunken cap and a short, bare stem that snaps like chalk.
  tricholoma-matsutake: Smith's amanita is white and cottony, with a spindle-shaped, rooting base. The matsutake has flat brown scales, a hard, tapering stem and a spicy smell. People who know matsutake from Asia or Europe are at risk in western North America.
