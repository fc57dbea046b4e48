- file: russula-cyanoxantha-1.jpg
  author: Jean-Pol GRANDMONT
  licence: CC BY 3.0
  licenceUrl: https://creativecommons.org/licenses/by/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:0_Russula_cyanoxantha_1.jpg
  creditConfirmed: true
- file: russula-cyanoxantha-2.jpg
  author: Jean-Pol GRANDMONT
  licence: CC BY 3.0
  licenceUrl: https://creativecommons.org/licenses/by/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:0_Russula_cyanoxantha_2.jpg
  creditConfirmed: true
