- file: auricularia-auricula-judae-1.jpg
  author: Stu's Images
  licence: CC BY-SA 4.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Jelly_Ear,_Auricularia_auricula-judae,_UK_2.jpg
  creditConfirmed: true
- file: auricularia-auricula-judae-2.jpg
  author: Dominicus Johannes Bergsma
  licence: CC BY-SA 4.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Echt_judasoor_(Auricularia_auricula-judae)._20-11-2025._(d.j.b.).jpg
  creditConfirmed: true
