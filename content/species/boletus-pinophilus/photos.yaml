- file: boletus-pinophilus-1.jpg
  author: Paffka
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Boletus_pinophilus3.JPG
  creditConfirmed: true
- file: boletus-pinophilus-2.jpg
  author: Jukka Vauras
  licence: CC BY-SA 4.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Boletus_pinophilus_14.jpg
  creditConfirmed: true
- file: boletus-pinophilus-3.jpg
  author: Irene Andersson
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:2008-11-05_Boletus_pinophilus_Pil%C3%A1t_%26_Dermek_27980_crop.jpg
  creditConfirmed: true
