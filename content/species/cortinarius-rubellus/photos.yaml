- file: cortinarius-rubellus-1.jpg
  author: Andreas Kunze
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:2006-07-12_Cortinarius_rubellus_1.jpg
  creditConfirmed: true
- file: cortinarius-rubellus-2.jpg
  author: Andreas Kunze
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:2006-07-12_Cortinarius_rubellus_2.jpg
  creditConfirmed: true
- file: cortinarius-rubellus-3.jpg
  author: Eric Steinert
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Cortinarius_rubellus_01.jpg
  creditConfirmed: true
