- file: amanita-fulva-1.jpg
  author: Strobilomyces
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Amanita_fulva_060820w.jpg
  creditConfirmed: false
- file: amanita-fulva-2.jpg
  author: Holger Krisp
  licence: CC BY 3.0
  licenceUrl: https://creativecommons.org/licenses/by/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Fuchsige_Streifling_(Amanita_fulva.JPG
  creditConfirmed: false
