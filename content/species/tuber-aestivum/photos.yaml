- file: tuber-aestivum-1.jpg
  author: mycobel
  licence: CC BY 4.0
  licenceUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Tuber_aestivum.jpg
  creditConfirmed: true
- file: tuber-aestivum-2.jpg
  author: Rippitippi
  licence: Public domain
  licenceUrl: null
  sourceUrl: https://commons.wikimedia.org/wiki/File:Tuber_aestivum_Valnerina_018.jpg
  creditConfirmed: true
