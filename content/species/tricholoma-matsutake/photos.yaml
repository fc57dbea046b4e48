- file: tricholoma-matsutake-1.jpg
  author: Tomomarusan
  licence: CC BY 2.5
  licenceUrl: https://creativecommons.org/licenses/by/2.5/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Matsutake.jpg
  creditConfirmed: true
