- file: leucocoprinus-birnbaumii-1.jpg
  author: Dan Molter (shroomydan)
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Leucocoprinus_birnbaumii_56048.jpg
  creditConfirmed: true
- file: leucocoprinus-birnbaumii-2.jpg
  author: Arria Belli (Arria Belli)
  licence: CC BY-SA 2.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Two_yellow_Leucocoprinus_birnbaumii_in_a_row.jpg
  creditConfirmed: true
