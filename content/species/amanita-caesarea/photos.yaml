- file: amanita-caesarea-1.jpg
  author: Yaqui
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Oronges.jpg
  creditConfirmed: true
- file: amanita-caesarea-2.jpg
  author: Murselin Guney
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:2010-10-30_Amanita_caesarea_(Scop._-_Fr.)_Pers_119383.jpg
  creditConfirmed: true
- file: amanita-caesarea-3.jpg
  author: Gerhard Koller
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:2008-06-29_Amanita_caesarea_(Scop._-_Fr.)_Pers_37595.jpg
  creditConfirmed: true
