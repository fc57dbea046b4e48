- file: tricholoma-portentosum-1.jpg
  author: LukeEmski
  licence: CC BY-SA 4.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Tricholoma_portentosum_-_G%C4%85ska_niekszta%C5%82tna_(%C5%81E).jpg
  creditConfirmed: true
- file: tricholoma-portentosum-2.jpg
  author: Jose Angel Urquia Goitia
  licence: CC BY-SA 4.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Ziza_ilun_hanka-horixka_azpitik.jpg
  creditConfirmed: true
