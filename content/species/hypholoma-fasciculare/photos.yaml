- file: hypholoma-fasciculare-1.jpg
  author: Alan Rockefeller
  licence: CC BY-SA 4.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Hypholoma_fasciculare_Queteraro.jpg
  creditConfirmed: true
- file: hypholoma-fasciculare-2.jpg
  author: Kreuzschnabel
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:2014_Hypholoma_fasciculare.jpg
  creditConfirmed: true
- file: hypholoma-fasciculare-3.jpg
  author: Jean-Pol GRANDMONT
  licence: CC BY 3.0
  licenceUrl: https://creativecommons.org/licenses/by/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Hypholoma_fasciculare_JPG1.jpg
  creditConfirmed: true
