- file: galerina-marginata-1.jpg
  author: André De Kesel
  licence: CC0
  licenceUrl: https://creativecommons.org/publicdomain/zero/1.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Galerina_marginata_-_Bundelmosklokje.jpg
  creditConfirmed: true
- file: galerina-marginata-2.jpg
  author: Alan Rockefeller
  licence: CC BY-SA 4.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Galerina_marginata_Point_Reyes.jpg
  creditConfirmed: true
- file: galerina-marginata-3.jpg
  author: Saschotter
  licence: CC BY-SA 4.0
  licenceUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:GalerinaMarginata.jpg
  creditConfirmed: true
