- file: omphalotus-illudens-1.jpg
  author: KeithMiklas
  licence: CC BY-SA 4.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Jack_o%27_Lantern_Mushroom_Fungus.png
  creditConfirmed: true
