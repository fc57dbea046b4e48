- file: craterellus-tubaeformis-1.jpg
  author: Jerzy Opioła
  licence: CC BY-SA 4.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Cantharellus_tubaeformis_G28.JPG
  creditConfirmed: true
- file: craterellus-tubaeformis-2.jpg
  author: Manuel R.
  licence: CC BY 3.0
  licenceUrl: https://creativecommons.org/licenses/by/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Cantharellus-tubaeformis.JPG
  creditConfirmed: true
- file: craterellus-tubaeformis-3.jpg
  author: Strobilomyces
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Craterellus_tubaeformis_110921w.JPG
  creditConfirmed: true
