- file: chlorophyllum-molybdites-1.jpg
  author: RIT RAJARSHI
  licence: CC BY 4.0
  licenceUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Chlorophyllum_molybdites_DSCN3139.jpg
  creditConfirmed: true
- file: chlorophyllum-molybdites-2.jpg
  author: RIT RAJARSHI
  licence: CC BY 4.0
  licenceUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Chlorophyllum_molybdites_gill_DSCN3143.jpg
  creditConfirmed: true
- file: chlorophyllum-molybdites-3.jpg
  author: Laitche
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Chlorophyllum_molybdites_Crop_2013-09-10.jpg
  creditConfirmed: true
