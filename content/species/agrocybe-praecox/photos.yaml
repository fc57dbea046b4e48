- file: agrocybe-praecox-1.jpg
  author: Alan Rockefeller
  licence: CC BY 4.0
  licenceUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Agrocybe_praecox_cupertino.jpg
  creditConfirmed: true
- file: agrocybe-praecox-2.jpg
  author: Herbert Baker (Herbert Baker) at Mushroom Observer
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:2011-05-17_Agrocybe_praecox_(Pers.)_Fayod_146356_crop.jpg
  creditConfirmed: true
