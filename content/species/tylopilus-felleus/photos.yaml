- file: tylopilus-felleus-1.jpg
  author: bernd gliwa / Ak ccm
  licence: CC BY-SA 2.5
  licenceUrl: https://creativecommons.org/licenses/by-sa/2.5/
  sourceUrl: https://commons.wikimedia.org/wiki/File:2006-09-14_Tylopilus_felleus_crop.jpg
  creditConfirmed: true
- file: tylopilus-felleus-2.jpg
  author: Holger Krisp
  licence: CC BY 3.0
  licenceUrl: https://creativecommons.org/licenses/by/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Gemeine_Gallenr%C3%B6hrling_Tylopilus_felleus.jpg
  creditConfirmed: true
- file: tylopilus-felleus-3.jpg
  author: Björn Sothmann
  licence: CC BY-SA 2.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Tylopilus_felleus_(36878337253)_(2).jpg
  creditConfirmed: true
