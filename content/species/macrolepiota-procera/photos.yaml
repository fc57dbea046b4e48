- file: macrolepiota-procera-1.jpg
  author: Chrumps
  licence: CC BY-SA 4.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Macrolepiota-procera.jpg
  creditConfirmed: true
- file: macrolepiota-procera-2.jpg
  author: Holger Krisp
  licence: CC BY 3.0
  licenceUrl: https://creativecommons.org/licenses/by/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Parasol-Macrolepiota-procera.jpg
  creditConfirmed: true
