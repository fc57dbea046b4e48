- file: marasmius-oreades-1.jpg
  author: Strobilomyces
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Marasmius_oreades_garden_050829B.JPG
  creditConfirmed: true
- file: marasmius-oreades-2.jpg
  author: Alan Rockefeller
  licence: CC BY 4.0
  licenceUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Michigan_Marasmius_oreades.jpg
  creditConfirmed: true
- file: marasmius-oreades-3.jpg
  author: Alan Rockefeller
  licence: CC BY 4.0
  licenceUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Michigan_Marasmius_oreades_black_background.jpg
  creditConfirmed: true
