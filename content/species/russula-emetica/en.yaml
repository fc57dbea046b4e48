description: A fragile brittlegill with a glossy scarlet cap above snow-white gills and stem. Many red relatives look the same without a microscope.
features:
  cap: 3–10 cm, scarlet to cherry red, sticky when wet; the skin peels almost to the centre.
  gills: White, brittle, narrowly attached to free.
  stem: 4–9 cm, pure white and easily snapped. No ring or bag.
  sporePrint: White.
  flesh: White, pink under the cap skin, crumbly. Faint fruity smell.
habitat: In wet, acid pine and spruce woods, often in bog moss.
toxicity:
  effect: Irritant sesquiterpenes cause vomiting, colic and diarrhoea.
  onset: Usually after 30 minutes to 3 hours.
lookAlikes:
  amanita-muscaria: The sickener has a bare stem that snaps like chalk. A fly agaric that has lost its warts still has a fibrous stem with a ring and a warty bulb. Both are poisonous.
