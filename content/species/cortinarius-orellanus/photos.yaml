- file: cortinarius-orellanus-1.jpg
  author: Andreas Kunze
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:2013-10-16_Cortinarius_orellanus_1a.jpg
  creditConfirmed: true
- file: cortinarius-orellanus-2.jpg
  author: Andreas Kunze
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:2013-10-16_Cortinarius_orellanus_1b.jpg
  creditConfirmed: true
