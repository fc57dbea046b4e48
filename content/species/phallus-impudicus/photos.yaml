- file: phallus-impudicus-1.jpg
  author: Jörg Hempel
  licence: CC BY-SA 3.0 DE
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/de/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Phallus_impudicus_LC0235.jpg
  creditConfirmed: true
