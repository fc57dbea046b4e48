- file: boletus-reticulatus-1.jpg
  author: Archenzo / Ak ccm
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:2006-10-07_Boletus_aestivalis_cropped.jpg
  creditConfirmed: true
- file: boletus-reticulatus-2.jpg
  author: George Chernilevsky
  licence: Public domain
  licenceUrl: null
  sourceUrl: https://commons.wikimedia.org/wiki/File:Boletus_reticulatus_2009_G2.jpg
  creditConfirmed: true
- file: boletus-reticulatus-3.jpg
  author: Gerhard Koller
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:2012-08-26_Boletus_reticulatus_Schaeff_254757.jpg
  creditConfirmed: true
