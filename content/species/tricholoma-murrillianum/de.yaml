description: Der weiße Matsutake des westlichen Nordamerika, lange zu Tricholoma magnivelare gezählt. An denselben Stellen wächst Amanita smithiana, der schon viele Sammler an die Dialyse gebracht hat.
features:
  cap: 5–20 cm, weiß, später mit anliegenden zimtbraunen Fasern und Flecken; Rand jung eingerollt.
  gills: Weiß, gedrängt, ausgebuchtet oder angewachsen, rostig fleckend.
  stem: 4–15 cm, sehr hart, bis zum dicken, abstehenden Ring gestiefelt, zur grau erdigen Basis verjüngt. Ohne Knolle.
  sporePrint: Weiß.
  flesh: Weiß und dicht, längs auffasernd. Riecht stark nach Zimt, mit muffiger Note.
habitat: Unter der Streu in Wäldern mit Kiefer, Douglasie, Hemlocktanne und Gerbereiche auf Sand oder Bims, von British Columbia bis Kalifornien.
lookAlikes:
  amanita-phalloides: Tricholoma murrillianum hat angewachsene Lamellen, einen harten, verjüngten Stiel und Zimtgeruch. Ein blasser Grüner Knollenblätterpilz hat freie Lamellen und eine bescheidete Knolle.
