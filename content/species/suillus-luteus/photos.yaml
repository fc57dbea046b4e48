- file: suillus-luteus-1.jpg
  author: Jerzy Opioła / Ak ccm
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:2005-09-12_Suillus_luteus_cropped.jpg
  creditConfirmed: true
- file: suillus-luteus-2.jpg
  author: Wilhelm Zimmerling PAR
  licence: CC BY-SA 4.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Ruhland,_Grenzstra%C3%9Fe_bei_Hausnr._1,_Butterpilz_am_Parkplatzrand,_Entwicklungsreihe,_Herbst,_02.jpg
  creditConfirmed: true
