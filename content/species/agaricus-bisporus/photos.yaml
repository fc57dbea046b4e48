- file: agaricus-bisporus-1.jpg
  author: I. G. Safonov (IGSafonov) at Mushroom Observer
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:2011-06-25_Agaricus_bisporus_3_70149.jpg
  creditConfirmed: true
- file: agaricus-bisporus-2.jpg
  author: böhringer friedrich
  licence: CC BY-SA 2.5
  licenceUrl: https://creativecommons.org/licenses/by-sa/2.5/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Agaricus_bisporus_Zuchtchampignon2.jpg
  creditConfirmed: true
