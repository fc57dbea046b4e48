- file: tricholoma-terreum-1.jpg
  author: Strobilomyces
  licence: CC BY-SA 3.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Tricholoma_terreum_20061105wa.jpg
  creditConfirmed: true
- file: tricholoma-terreum-2.jpg
  author: Pere Orga Esteve
  licence: CC BY 4.0
  licenceUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Fredolics_-_Santa_Perp%C3%A8tua_de_Gai%C3%A0_-_2.jpg
  creditConfirmed: true
