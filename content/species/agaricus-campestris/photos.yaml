- file: agaricus-campestris-1.jpg
  author: Andreas Kunze
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:2010-08-07_Agaricus_campestris_cropped.jpg
  creditConfirmed: true
- file: agaricus-campestris-2.jpg
  author: Strobilomyces
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Agaricus_campestris_051011A.JPG
  creditConfirmed: true
