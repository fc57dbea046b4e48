- file: leccinum-aurantiacum-1.jpg
  author: Jean-Pol GRANDMONT
  licence: CC BY 3.0
  licenceUrl: https://creativecommons.org/licenses/by/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:0_Bolet_orang%C3%A9_-_Leccinum_aurantiacum_-_Havr%C3%A9_(1).JPG
  creditConfirmed: true
- file: leccinum-aurantiacum-2.jpg
  author: Hans Hillewaert
  licence: CC BY-SA 4.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Leccinum_aurantiacum.jpg
  creditConfirmed: true
- file: leccinum-aurantiacum-3.jpg
  author: Jean-Pol GRANDMONT
  licence: CC BY 3.0
  licenceUrl: https://creativecommons.org/licenses/by/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:0_Bolet_orang%C3%A9_-_Leccinum_aurantiacum_-_Havr%C3%A9_(4).JPG
  creditConfirmed: true
