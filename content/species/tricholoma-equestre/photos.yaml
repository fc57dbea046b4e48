- file: tricholoma-equestre-1.jpg
  author: mycowalt
  licence: CC BY-SA 4.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Tricholoma_equestre_13076952.jpg
  creditConfirmed: false
- file: tricholoma-equestre-2.jpg
  author: mycowalt
  licence: CC BY-SA 4.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Tricholoma_equestre_13090854.jpg
  creditConfirmed: false
