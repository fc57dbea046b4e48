- file: suillus-granulatus-1.jpg
  author: Andreas Kunze
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:2007-07-03_Suillus_granulatus_Hutunterseite.jpg
  creditConfirmed: true
- file: suillus-granulatus-2.jpg
  author: Björn Sothmann
  licence: CC BY-SA 2.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Weeping_Bolete_-_Suillus_granulatus_(21865691028).jpg
  creditConfirmed: true
