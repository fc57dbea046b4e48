- file: pleurotus-ostreatus-1.jpg
  author: Famberhorst
  licence: CC BY-SA 4.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Gewone_oesterzwam_(Pleurotus_ostreatus)_25-12-2020_(d.j.b.)_01.jpg
  creditConfirmed: true
- file: pleurotus-ostreatus-2.jpg
  author: Dominicus Johannes Bergsma
  licence: CC BY-SA 4.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Gewone_oesterzwam_(Pleurotus_ostreatus)_31-12-2020_(d.j.b.)_03.jpg
  creditConfirmed: true
- file: pleurotus-ostreatus-3.jpg
  author: Charl de Mille-Isles from Mille-Isles, Canada
  licence: CC BY 2.0
  licenceUrl: https://creativecommons.org/licenses/by/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:2011-10-19_Pleurotus_ostreatus.jpg
  creditConfirmed: true
