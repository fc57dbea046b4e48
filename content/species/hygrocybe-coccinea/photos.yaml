- file: hygrocybe-coccinea-1.jpg
  author: Dr. Hans-Günter Wagner
  licence: CC BY-SA 2.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Hygrocybe_coccinea_(10)_(38313130272).jpg
  creditConfirmed: true
- file: hygrocybe-coccinea-2.jpg
  author: Dr. Hans-Günter Wagner
  licence: CC BY-SA 2.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Hygrocybe_coccinea_(1)_(49151806671).jpg
  creditConfirmed: true
