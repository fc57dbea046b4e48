- file: amanita-gemmata-1.jpg
  author: Eike Wulfmeyer
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:20060909_Amanita_gemmata_young.jpg
  creditConfirmed: false
