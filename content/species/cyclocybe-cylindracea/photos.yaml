- file: cyclocybe-cylindracea-1.jpg
  author: Ramiro Barreiro
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Agrocybe_aegerita.jpg
  creditConfirmed: true
- file: cyclocybe-cylindracea-3.jpg
  author: gailhampshire
  licence: CC BY 2.0
  licenceUrl: https://creativecommons.org/licenses/by/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Poplar_Fieldcap_(Cyclocybe_cylindracea)_(35207347644).jpg
  creditConfirmed: true
