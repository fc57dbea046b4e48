description: A sturdy brittlegill in shifting shades of violet, slate and green. Unlike those of most relatives, its gills feel greasy and bend without flaking.
features:
  cap: 5–15 cm, violet, grey and green mixed, sometimes wholly green; greasy when wet, later sunken.
  gills: White, attached, often forked, soft and flexible.
  stem: 5–10 cm, white, sometimes flushed lilac, snapping like chalk. No ring, bulb or bag.
  sporePrint: White.
  flesh: White, often pinkish violet under the cap skin; no milk. Little smell.
habitat: Common under beech and oak, from early summer on.
lookAlikes:
  russula-emetica: The charcoal burner is firm, with a violet to green cap and flexible gills. The sickener is fragile, with a scarlet cap and gills that flake when stroked.
