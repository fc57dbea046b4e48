- file: lepista-nuda-1.jpg
  author: Jörg Hempel
  licence: CC BY-SA 3.0 DE
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/de/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Lepista_nuda_LC0372.jpg
  creditConfirmed: true
- file: lepista-nuda-2.jpg
  author: Nathan Wilson
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:2002-12-28_Clitocybe_nuda_(Fr.)_H.E._Bigelow_%26_A.H._Sm_289.jpg
  creditConfirmed: true
- file: lepista-nuda-3.jpg
  author: Елена Патерикина
  licence: CC BY 4.0
  licenceUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Lepista_nuda_109950721.jpg
  creditConfirmed: true
