- file: chroogomphus-rutilus-1.jpg
  author: Pere Orga Esteve
  licence: CC BY-SA 4.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:2_becs_de_perdiu_(Chroogomphus_rutilus),_Santa_Perp%C3%A8tua_de_Gai%C3%A0.jpg
  creditConfirmed: true
- file: chroogomphus-rutilus-2.jpg
  author: Jerzy Opioła
  licence: CC BY-SA 4.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Chroogomphus_rutilus_NT3_(9).jpg
  creditConfirmed: true
