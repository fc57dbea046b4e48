- file: calocybe-gambosa-1.jpg
  author: Strobilomyces
  licence: CC BY-SA 4.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Calocybe_gambosa_080420wa.jpg
  creditConfirmed: true
- file: calocybe-gambosa-2.jpg
  author: Andreas Kunze
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:2010-05-27_Calocybe_gambosa.jpg
  creditConfirmed: true
