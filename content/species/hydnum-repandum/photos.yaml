- file: hydnum-repandum-1.jpg
  author: Alan Rockefeller
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:2012-08-29_Hydnum_repandum_L_256175_crop.jpg
  creditConfirmed: true
- file: hydnum-repandum-2.jpg
  author: D J Kelly
  licence: Public domain
  licenceUrl: null
  sourceUrl: https://commons.wikimedia.org/wiki/File:Hedgehog_fungi2.jpg
  creditConfirmed: true
- file: hydnum-repandum-3.jpg
  author: Scott Darbey from Canada
  licence: CC BY 2.0
  licenceUrl: https://creativecommons.org/licenses/by/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:%22Sweet_Tooth%22,_Dentinum_repandum_(10190099594).jpg
  creditConfirmed: true
