- file: amanita-phalloides-1.jpg
  author: Archenzo
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Amanita_phalloides_1.JPG
  creditConfirmed: true
- file: amanita-phalloides-2.jpg
  author: Krzysztof Ślusarczyk
  licence: CC BY 3.0
  licenceUrl: https://creativecommons.org/licenses/by/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:02_Amanita_phalloides_in_Zalas,_Poland.jpg
  creditConfirmed: true
- file: amanita-phalloides-3.jpg
  author: Krzysztof Ślusarczyk
  licence: CC BY 3.0
  licenceUrl: https://creativecommons.org/licenses/by/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:01_Amanita_phalloides_in_Zalas,_Poland.jpg
  creditConfirmed: true
