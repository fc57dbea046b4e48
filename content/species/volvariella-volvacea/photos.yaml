- file: volvariella-volvacea-1.jpg
  author: Len Worthington
  licence: CC BY-SA 2.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Volvariella_volvacea_(Bul.)_Singer_(1951)_(16265718515).jpg
  creditConfirmed: false
- file: volvariella-volvacea-2.jpg
  author: Kembangraps
  licence: CC BY-SA 4.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Volv_volvacea_yogya_DSC_0969.jpg
  creditConfirmed: false
