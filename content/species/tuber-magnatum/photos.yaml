- file: tuber-magnatum-1.jpg
  author: Nicolò Oppicelli (Nicolò Oppicelli) at Mushroom Observer
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Tuber_magnatum_Picco_690635.jpg
  creditConfirmed: true
- file: tuber-magnatum-2.jpg
  author: Marco Plassio
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Tuber_magnatum_(sezione).jpg
  creditConfirmed: true
