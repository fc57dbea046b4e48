- file: lepiota-brunneoincarnata-1.jpg
  author: Strobilomyces
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Lepiota_brunneoincarnata_060823w.jpg
  creditConfirmed: true
- file: lepiota-brunneoincarnata-2.jpg
  author: Strobilomyces
  licence: CC BY-SA 4.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Lepiota_brunneoincarnata_170929w.JPG
  creditConfirmed: true
- file: lepiota-brunneoincarnata-3.jpg
  author: Murselin Guney (Beyrek)
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:2015-10-11_Lepiota_brunneoincarnata_Chodat_%26_C._Mart%C3%ADn_564314.jpg
  creditConfirmed: true
