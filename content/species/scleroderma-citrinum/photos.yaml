- file: scleroderma-citrinum-1.jpg
  author: Herbert Baker (Herbert Baker) at Mushroom Observer
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:2009-09-03_Scleroderma_citrinum_Pers_55647.jpg
  creditConfirmed: true
- file: scleroderma-citrinum-2.jpg
  author: MOs810
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Bagno_Chlebowo,_fungi_(Scleroderma_citrinum).JPG
  creditConfirmed: true
